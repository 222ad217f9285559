import { createResultQueue } from './resultQueue';

/**
 * `queuePhoto` takes a uri, or null for a cancellation, which is the default.
 * `queueError` takes 'permission', 'camera_unavailable' or 'others'.
 */
export const createFakePhotoPicker = () => {
  const photos = createResultQueue(() => null);

  return {
    choosePhoto: photos.dequeue,
    takePhoto: photos.dequeue,
    queuePhoto: photos.enqueue,
    queueError: code =>
      photos.enqueue(Object.assign(new Error(code), { code })),
  };
};
