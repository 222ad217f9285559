import { createElement, useEffect, useImperativeHandle, useRef } from 'react';
import { createResultQueue } from './resultQueue';

/**
 * `queuePhoto` takes a uri or an Error; the default photos are
 * file:///cache/camera-1.jpg, -2.jpg and so on. After `setMountError(error)`
 * the preview calls `onError` instead of `onReady`.
 */
export const createFakeCamera = () => {
  let photoCount = 0;
  let mountError = null;
  const state = { isMounted: false, isTorchOn: false };
  const photos = createResultQueue(
    () => `file:///cache/camera-${++photoCount}.jpg`,
  );

  const Preview = ({ ref, style, isTorchOn, onReady, onError, children }) => {
    if (children) {
      throw new Error('Preview does not support children');
    }
    const initialCallbacks = useRef({ onReady, onError });

    useImperativeHandle(ref, () => ({
      takePhoto: async ({ previewSize, frameSize }) => {
        if (!(frameSize.width > 0 && frameSize.width <= previewSize.width)) {
          throw new Error('frameSize must lie inside previewSize');
        }
        if (mountError || !state.isMounted) {
          throw new Error('takePhoto requires a mounted, ready camera');
        }
        return photos.dequeue();
      },
    }));

    useEffect(() => {
      state.isTorchOn = Boolean(isTorchOn);
    }, [isTorchOn]);

    useEffect(() => {
      state.isMounted = true;
      if (mountError) {
        initialCallbacks.current.onError?.(mountError);
      } else {
        initialCallbacks.current.onReady?.();
      }
      return () => {
        state.isMounted = false;
      };
    }, []);

    // A host element keeps the fakes importable without React Native.
    return createElement('View', { style, testID: 'camera-preview' });
  };

  return {
    Preview,
    state,
    queuePhoto: photos.enqueue,
    setMountError: error => {
      mountError = error;
    },
  };
};
