import CameraPreview from './CameraPreview';

export const camera = { Preview: CameraPreview };
