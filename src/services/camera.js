import { CameraView } from 'expo-camera';
import { useImperativeHandle, useRef } from 'react';

const JPEG_QUALITY = 0.9;

const Preview = ({ ref, style, isTorchOn, onReady, onError }) => {
  const cameraRef = useRef(null);

  useImperativeHandle(ref, () => ({
    takePhoto: async () => {
      const picture = await cameraRef.current?.takePictureAsync({
        quality: JPEG_QUALITY,
      });
      if (!picture) {
        throw new Error('takePhoto requires a mounted camera preview');
      }
      return picture.uri;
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
