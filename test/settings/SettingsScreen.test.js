import { screen } from '@testing-library/react-native';
import { createFakeServices } from '../fakes';
import { createFakeDevice } from '../fakes/device';
import { createFakePermissions } from '../fakes/permissions';
import { renderApp } from '../helpers/renderApp';
import { pickDateOrTime, press } from '../helpers/userActions';

const openSettings = async options => {
  const app = await renderApp(options);
  await press('tab', 'Settings');
  return app;
};

test('saves a new reminder time', async () => {
  await openSettings();

  await press('button', 'Reminder time, 08:00');
  await press('button', 'Remind me at, 08:00');
  pickDateOrTime('18:30');
  await press('button', 'Save');

  expect(
    await screen.findByRole('button', { name: 'Reminder time, 18:30' }),
  ).toBeVisible();
});

test('saves a last frost date', async () => {
  await openSettings();

  await press('button', 'Frost dates, Not set');
  await press('button', 'Last spring frost, Not set');
  pickDateOrTime('2027-05-15');
  await press('button', 'Save');

  expect(
    await screen.findByRole('button', { name: 'Frost dates, 15 May' }),
  ).toBeVisible();
});

test('follows the language of the device', async () => {
  const device = createFakeDevice({ languageTags: ['nl-BE'] });

  await renderApp({ services: createFakeServices({ device }) });

  expect(await screen.findByRole('tab', { name: 'Deze maand' })).toBeVisible();
});

test('switches to the chosen language', async () => {
  await openSettings();

  await press('button', 'Language, English');
  await press('radio', 'Deutsch');

  expect(await screen.findByRole('tab', { name: 'Sammlung' })).toBeVisible();
});

test('opens the system settings when notifications are blocked', async () => {
  const permissions = createFakePermissions({ notificationStatus: 'blocked' });
  await openSettings({ services: createFakeServices({ permissions }) });

  await press('button', 'Notifications, Off');

  expect(permissions.openedSettingsPages).toEqual(['notifications']);
});

test('says how many changes signing out would lose', async () => {
  await openSettings();
  await press('radio', 'Imperial (in, °F)');

  await press('button', 'Sign out');

  expect(
    await screen.findByText(/^1 change has not been synced/),
  ).toBeOnTheScreen();
});

test('returns to sign-in after a confirmed sign-out', async () => {
  await openSettings();
  await press('radio', 'Imperial (in, °F)');

  await press('button', 'Sign out');
  await press('button', 'Sign out anyway');

  expect(await screen.findByLabelText('E-mail address')).toBeVisible();
});

test('explains that deleting the account needs a connection', async () => {
  await openSettings();

  await press('button', 'Delete account');
  await press('button', 'Delete everything');

  expect(
    await screen.findByText('Connect to the internet to delete your account'),
  ).toBeOnTheScreen();
});
