import { getFrameCrop } from '../../src/utils/photoCrop';

const FRAMING = {
  previewSize: { width: 400, height: 800 },
  frameSize: { width: 300, height: 400 },
};

test('crops the frame and a margin from the centre of the photo', () => {
  expect(getFrameCrop({ width: 3000, height: 4000 }, FRAMING)).toEqual({
    originX: 637,
    originY: 850,
    width: 1725,
    height: 2300,
  });
});

test('rotates the crop for a landscape photo', () => {
  expect(getFrameCrop({ width: 4000, height: 3000 }, FRAMING)).toEqual({
    originX: 850,
    originY: 637,
    width: 2300,
    height: 1725,
  });
});

test('keeps the crop inside a photo as narrow as the preview', () => {
  const framing = { ...FRAMING, frameSize: { width: 400, height: 400 } };

  expect(getFrameCrop({ width: 2000, height: 4000 }, framing)).toMatchObject({
    originX: 0,
    width: 2000,
  });
});
