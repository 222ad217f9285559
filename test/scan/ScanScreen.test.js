import { screen } from '@testing-library/react-native';
import { renderApp } from '../helpers/renderApp';
import { getCheckedMonths, openScan, scanFront } from '../helpers/scanPacket';
import { fillField, press, pressButton } from '../helpers/userActions';

const renderScan = async (prepareServices = () => {}) => {
  const { services } = await renderApp();
  prepareServices(services);
  await openScan();
  return services;
};

test('reads the sowing months from the back', async () => {
  const { textRecognizer } = await renderScan();
  textRecognizer.queueLines(['Leek']);
  textRecognizer.queueLines(['Sow indoors February to March']);

  await pressButton('Take photo');
  await pressButton('Take photo');
  await pressButton('Read packet');

  await screen.findByRole('heading', { name: 'Review' });
  expect(getCheckedMonths('Sow indoors')).toEqual(['February', 'March']);
});

test('reads the retaken photo instead of the first', async () => {
  const services = await renderScan();
  services.textRecognizer.queueLines(['Leek']);
  await pressButton('Take photo');
  await press('radio', 'Front');
  await pressButton('Retake');

  await scanFront(services, ['Radish']);

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Radish');
});

test('asks for the front after a photo of the back alone', async () => {
  await renderScan();

  await press('radio', 'Back');
  await pressButton('Take photo');

  expect(
    await screen.findByText('Fit the front of the packet in the frame'),
  ).toBeVisible();
});

test('switches the torch on', async () => {
  const { camera } = await renderScan();

  await press('switch', 'Torch');

  expect(camera.state.isTorchOn).toBe(true);
});

test('explains a failed capture', async () => {
  const { camera } = await renderScan();
  camera.queuePhoto(new Error('Capture failed'));

  await pressButton('Take photo');

  expect(await screen.findByText(/^That photo did not work/)).toBeVisible();
});

test('explains a camera that does not start', async () => {
  await renderScan(({ camera }) => camera.setMountError(new Error('In use')));

  expect(await screen.findByText('The camera did not start')).toBeVisible();
});

test('scans a chosen photo while the camera is denied', async () => {
  const { photoPicker, textRecognizer } = await renderScan(({ permissions }) =>
    permissions.setCameraStatus('blocked'),
  );
  photoPicker.queuePhoto('file:///cache/chosen.jpg');
  textRecognizer.queueLines(['Basil']);

  await screen.findByText('Sowshelf cannot use the camera');
  await pressButton('Choose Photo');
  await pressButton('Read packet');

  expect(await screen.findByLabelText('Name')).toHaveDisplayValue('Basil');
});

test('opens Review with an explanation when recognition fails', async () => {
  const { textRecognizer } = await renderScan();
  textRecognizer.queueError(new Error('Unreadable file'));

  await pressButton('Take photo');
  await pressButton('Skip');

  expect(await screen.findByText('This photo could not be read')).toBeVisible();
});

test('keeps the photo of an unreadable packet', async () => {
  const services = await renderScan();
  await scanFront(services, []);
  await fillField('Name', 'Mystery beans');

  await pressButton('Save packet');

  await screen.findByRole('button', { name: 'Add to plan' });
  expect([...services.photoFiles.files.values()]).toEqual([
    'file:///cache/camera-1.jpg',
  ]);
});

test('returns to the camera after Save and scan next', async () => {
  const services = await renderScan();
  await scanFront(services, ['Carrot Nantes']);

  await pressButton('Save and scan next');

  expect(await screen.findByText('Saved: Carrot Nantes')).toBeVisible();
});

test('stays in Review when the photo cannot be stored', async () => {
  const services = await renderScan();
  await scanFront(services, ['Carrot']);
  services.photoFiles.setSaveError(new Error('No space left on device'));

  await pressButton('Save packet');

  await screen.findByText(/^The photo could not be saved/);
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Carrot');
});
