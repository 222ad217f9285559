import { screen, waitFor } from '@testing-library/react-native';
import { renderApp } from '../helpers/renderApp';
import { fillField, pressButton } from '../helpers/userActions';

const saveAndWaitForDetail = async () => {
  await pressButton('Save packet');
  await screen.findByRole('button', { name: 'Add to plan' });
};

const renderEditForm = async packet => {
  const { services } = await renderApp({ packets: [packet] });
  await pressButton(new RegExp(`^${packet.name}`));
  await pressButton('Edit');
  return services;
};

const choosePhoto = async (photoPicker, buttonName, uri) => {
  photoPicker.queuePhoto(uri);
  await pressButton(/^Photos/);
  await pressButton(buttonName);
  await pressButton('Choose Photo');
  await screen.findByRole('button', { name: 'View the front' });
};

test('shows an edit on Packet Detail', async () => {
  await renderEditForm({ name: 'Leek', rowSpacingMm: 300 });

  await fillField('Row spacing', '45');
  await saveAndWaitForDetail();

  expect(screen.getByText('45 cm')).toBeVisible();
});

test('keeps a depth of 1/4 in when only the note is edited', async () => {
  await renderApp({ settings: { units: 'imperial' } });
  await pressButton('Add manually');
  await fillField('Name', 'Lettuce');
  await fillField('Depth', '1/4');
  await saveAndWaitForDetail();

  await pressButton('Edit');
  await fillField('Notes', 'Bolts in July');
  await saveAndWaitForDetail();

  expect(screen.getByText(/^0.2 in/)).toHaveTextContent('0.2 in (1/4)');
});

test('stores a photo that is added in the form', async () => {
  const { photoPicker, photoFiles } = await renderEditForm({ name: 'Leek' });

  await choosePhoto(photoPicker, 'Add front', 'file:///cache/leek.jpg');
  await saveAndWaitForDetail();

  await waitFor(() =>
    expect([...photoFiles.files.values()]).toEqual(['file:///cache/leek.jpg']),
  );
});

test('leaves an untouched form without asking', async () => {
  await renderEditForm({ name: 'Leek' });

  await pressButton('Discard');

  expect(
    await screen.findByRole('button', { name: 'Add to plan' }),
  ).toBeVisible();
});
