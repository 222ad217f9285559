/** Opens the browser's file chooser. Resolves to null when it is cancelled. */
export const chooseFile = (accept = '') =>
  new Promise(resolve => {
    const input = document.createElement('input');
    input.type = 'file';
    input.accept = accept;
    input.onchange = () => resolve(input.files[0]);
    input.oncancel = () => resolve(null);
    input.click();
  });

/** Decodes the image at uri, with its EXIF orientation applied. */
export const loadBitmap = async uri => {
  const response = await fetch(uri);
  return createImageBitmap(await response.blob());
};

/** Encodes from pixels, so the result has no metadata. */
export const encodeImage = (bitmap, { type, scale = 1 }) => {
  const canvas = new OffscreenCanvas(
    Math.round(bitmap.width * scale),
    Math.round(bitmap.height * scale),
  );
  canvas.getContext('2d').drawImage(bitmap, 0, 0, canvas.width, canvas.height);
  return canvas.convertToBlob({ type, quality: 0.85 });
};
