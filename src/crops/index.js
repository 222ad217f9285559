export { CROPS } from './catalogue';
export { findCrop } from './findCrop';
export { findCropMentions } from './mentions';
