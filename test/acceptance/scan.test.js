import { screen } from '@testing-library/react-native';
import { renderApp } from '../helpers/renderApp';
import { getCheckedMonths, openScan, scanFront } from '../helpers/scanPacket';
import { pressButton } from '../helpers/userActions';

test('acceptance check 2: scan fills the form', async () => {
  const { services } = await renderApp();
  await openScan();

  await scanFront(services, [
    'Carrot Nantes, sow outdoors Mar–Jun, rows 30 cm',
  ]);

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Carrot');
  expect(screen.getByLabelText('Variety')).toHaveDisplayValue('Nantes');
  expect(getCheckedMonths('Sow outdoors')).toEqual([
    'March',
    'April',
    'May',
    'June',
  ]);
  expect(screen.getByLabelText('Row spacing')).toHaveDisplayValue('30');
});

test('acceptance check 3: name is required', async () => {
  const { services } = await renderApp();
  await openScan();
  await scanFront(services, ['Sow outdoors Mar–Jun']);

  await pressButton('Save packet');

  expect(await screen.findByRole('alert')).toHaveTextContent('Enter a name');
  expect(screen.getByRole('heading', { name: 'Review' })).toBeVisible();
});

test('acceptance check 11: camera denied', async () => {
  const { services } = await renderApp();
  services.permissions.setCameraStatus('blocked');

  await openScan();

  expect(
    await screen.findByText('Sowshelf cannot use the camera'),
  ).toBeVisible();
  expect(screen.getByRole('button', { name: 'Open Settings' })).toBeVisible();
  expect(screen.getByRole('button', { name: 'Choose Photo' })).toBeVisible();
});
