import { FLOWER_DRAWINGS } from './flowers';
import { GREENS_DRAWINGS } from './greens';
import { HERB_DRAWINGS } from './herbs';
import { VEGETABLE_DRAWINGS } from './vegetables';

/** Each drawing is a list of SVG elements for a 32 x 32 view box, back to front. */
export const DRAWINGS = {
  ...VEGETABLE_DRAWINGS,
  ...GREENS_DRAWINGS,
  ...HERB_DRAWINGS,
  ...FLOWER_DRAWINGS,
};
