import {
  act,
  fireEvent,
  render,
  screen,
  waitFor,
} from '@testing-library/react-native';

import App from '../../App';

import {
  CARROT,
  CARROT_PLAN,
  createServices,
  expectReminderDates,
  planCarrot,
  renderCalendar,
} from '../calendar/helpers';
import { changeAppState } from '../helpers/changeAppState';
import { seedAccount } from '../helpers/seedAccount';
import { pickDateOrTime, press, pressButton } from '../helpers/userActions';

const createDeniedServices = response => {
  const services = createServices();
  services.permissions.setNotificationStatus('denied', response);
  return services;
};

describe('the notification permission', () => {
  test('is requested at the first plan and not again', async () => {
    const services = createDeniedServices('denied');
    const request = jest.spyOn(services.permissions, 'requestNotifications');
    await renderCalendar({ services });
    expect(request).not.toHaveBeenCalled();

    await planCarrot('Saturday 17 April');
    await planCarrot('Sunday 18 April');

    expect(request).toHaveBeenCalledTimes(1);
  });

  test('schedules the first plan once granted', async () => {
    const services = createDeniedServices('granted');
    await renderCalendar({ services });

    await planCarrot('Saturday 17 April');

    await expectReminderDates(services, ['2027-04-17']);
  });

  test('when denied, the plan saves and a banner links to settings', async () => {
    const services = createDeniedServices('blocked');
    await renderCalendar({ services });

    await planCarrot('Saturday 17 April');
    await pressButton('Open Settings');

    expect(screen.getByText('1 sowing in April')).toBeOnTheScreen();
    expect(screen.getByText('Reminders are off')).toBeOnTheScreen();
    expect(services.permissions.openedSettingsPages).toEqual(['notifications']);
  });

  test('when granted later, schedules the saved plans', async () => {
    const services = createDeniedServices('blocked');
    await renderCalendar({ services, plans: [CARROT_PLAN] });
    await expectReminderDates(services, []);

    services.permissions.setNotificationStatus('granted');
    await changeAppState('active');

    await expectReminderDates(services, ['2027-04-17']);
    expect(screen.queryByText('Reminders are off')).toBeNull();
  });
});

test('follows a time-zone change from the next foreground', async () => {
  const services = await renderCalendar({ plans: [CARROT_PLAN] });

  services.device.getTimeZone = () => 'Asia/Kathmandu';
  await changeAppState('active');

  await waitFor(() =>
    expect(services.reminders.getPending()[0].timestamp).toBe(
      Date.parse('2027-04-17T02:15:00Z'),
    ),
  );
});

test('follows a new reminder time', async () => {
  const { reminders } = await renderCalendar({ plans: [CARROT_PLAN] });

  await press('tab', 'Settings');
  await pressButton(/^Reminder time/);
  await pressButton(/^Remind .*08:00$/);
  pickDateOrTime('18:30');
  await pressButton('Save');

  await waitFor(() => expect(reminders.getPending()[0].time).toBe('18:30'));
});

test('cancels everything at sign-out', async () => {
  const services = await renderCalendar({ plans: [CARROT_PLAN] });
  await expectReminderDates(services, ['2027-04-17']);

  await press('tab', 'Settings');
  await pressButton('Sign out');
  await screen.findByRole('button', { name: 'Cancel' });
  fireEvent.press(screen.getAllByRole('button', { name: 'Sign out' }).at(-1));

  await expectReminderDates(services, []);
});

describe('pressing a reminder', () => {
  const findMarkDoneButton = () =>
    screen.findByRole('button', { name: 'Mark done' });

  test('opens its plan', async () => {
    const services = await renderCalendar({ plans: [CARROT_PLAN] });
    await expectReminderDates(services, ['2027-04-17']);

    act(() => services.reminders.press(services.reminders.fire('plan')));

    expect(await findMarkDoneButton()).toBeOnTheScreen();
  });

  const startFromPress = async reminder => {
    jest.useFakeTimers();
    const services = createServices();
    await seedAccount(services, { packets: [CARROT], plans: [CARROT_PLAN] });
    services.reminders.press(reminder);
    render(<App services={services} />);
  };

  test('opens its plan from a cold start', async () => {
    await startFromPress({ id: 'plan', date: '2027-04-17' });

    expect(await findMarkDoneButton()).toBeOnTheScreen();
  });

  test('opens the Calendar at the date of a summary', async () => {
    await startFromPress({ id: 'summary:2027-05-01', date: '2027-05-01' });

    expect(
      await screen.findByRole('heading', { name: 'May 2027' }),
    ).toBeOnTheScreen();
  });
});
