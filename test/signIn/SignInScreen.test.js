import { render, screen, userEvent } from '@testing-library/react-native';
import App from '../../App';
import { createFakeServices } from '../fakes';
import { seedAccount } from '../helpers/seedAccount';

const renderUnreadableAccount = async () => {
  const services = createFakeServices();
  await seedAccount(services);
  services.keyValueStorage.setReadError(new Error('Disk I/O error'));
  render(<App services={services} />);
  return { services };
};

test('shows an inline error for an invalid address', async () => {
  render(<App services={createFakeServices()} />);

  await userEvent.type(await screen.findByLabelText('E-mail address'), 'a@b');
  await userEvent.press(screen.getByRole('button', { name: 'Send code' }));

  expect(await screen.findByRole('alert')).toHaveTextContent(
    'Enter an address like name@example.com',
  );
});

test('asks to connect while offline', async () => {
  render(<App services={createFakeServices()} />);

  expect(await screen.findByText('Connect to sign in')).toBeVisible();
});

test('shows the retry screen when the stored library cannot be read', async () => {
  await renderUnreadableAccount();

  expect(await screen.findByText('Your library did not open')).toBeVisible();
});

test('opens the library when a retried read succeeds', async () => {
  const { services } = await renderUnreadableAccount();
  const retryButton = await screen.findByRole('button', { name: 'Try again' });
  services.keyValueStorage.setReadError(null);

  await userEvent.press(retryButton);

  expect(await screen.findByRole('tab', { name: 'Library' })).toBeSelected();
});
