import { CameraView } from 'expo-camera';
import { File } from 'expo-file-system';
import { useImperativeHandle, useRef } from 'react';

import { getFrameCrop } from '../utils/photoCrop';
import { encodeJpeg } from './encodeJpeg';

const JPEG_QUALITY = 0.9;

const Preview = ({ ref, style, isTorchOn, onReady, onError }) => {
  const cameraRef = useRef(null);

  useImperativeHandle(ref, () => ({
    // Cropping to the frame keeps other packets on the table out of the text.
    takePhoto: async framing => {
      const picture = await cameraRef.current?.takePictureAsync({
        quality: JPEG_QUALITY,
      });
      if (!picture) {
        throw new Error('takePhoto requires a mounted camera preview');
      }
      try {
        const croppedFile = await encodeJpeg(picture.uri, {
          quality: JPEG_QUALITY,
          getCrop: photoSize => getFrameCrop(photoSize, framing),
        });
        return croppedFile.uri;
      } finally {
        new File(picture.uri).delete();
      }
    },
  }));

  return (
    <CameraView
      ref={cameraRef}
      style={style}
      facing="back"
      enableTorch={isTorchOn}
      onCameraReady={onReady}
      onMountError={({ message }) => onError(new Error(message))}
    />
  );
};

export const camera = { Preview };
