import {
  chooseSample,
  getButton,
  getField,
  openScan,
  scanSample,
} from '../scanSteps.mjs';

const createScanState = (name, setUp, options) => ({
  name,
  ...options,
  setUp: async ({ device }) => {
    await openScan(device);
    await setUp?.(device);
  },
});

const takeFrontPhoto = async device => {
  await getButton(device, 'scan.takePhoto').click();
  await getButton(device, 'scan.skipBack').waitFor();
};

const expandPhotos = async device => {
  await scanSample(device, 'en-GB-02');
  await device.page.getByText(device.t('form.photos.scanTitle')).click();
};

export const states = [
  createScanState('camera', device =>
    getButton(device, 'scan.takePhoto').click({ trial: true }),
  ),
  createScanState('back-side', takeFrontPhoto),
  createScanState('both-photos', device => chooseSample(device, 'en-GB-02')),
  createScanState('reading', async device => {
    await device.page.context().route('**/preview/ocr/**', () => {});
    await takeFrontPhoto(device);
    await getButton(device, 'scan.skipBack').click();
  }),
  createScanState(
    'camera-denied',
    device => getButton(device, 'common.openSettings').waitFor(),
    { deviceOptions: { permissions: { camera: 'blocked' } } },
  ),
  createScanState('review', device => scanSample(device, 'en-GB-06')),
  createScanState('review-photos', expandPhotos),
  createScanState('photo-viewer', async device => {
    await expandPhotos(device);
    await getButton(device, 'scan.viewPhoto.back').click();
    await getButton(device, 'scan.zoomIn').click();
  }),
  createScanState('review-frost', device => scanSample(device, 'en-US-06')),
  createScanState('review-unreadable', async device => {
    await device.choosePhoto(
      getButton(device, 'scan.choosePhoto'),
      new URL('../../fixtures/photos/blank.jpg', import.meta.url).pathname,
    );
    await getButton(device, 'scan.skipBack').click();
    await getField(device, 'name').waitFor({ timeout: 120_000 });
  }),
];
