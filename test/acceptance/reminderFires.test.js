import {
  expectReminderDates,
  planCarrot,
  renderCalendar,
} from '../calendar/helpers';
import { press } from '../helpers/userActions';

describe('acceptance check 8: Reminder fires', () => {
  const planForTomorrow = async () => {
    const services = await renderCalendar();
    await planCarrot('Tomorrow, Sunday 11 April');
    await expectReminderDates(services, ['2027-04-11']);
    return services;
  };

  test('a notification arrives at the reminder time', async () => {
    const { clock, reminders } = await planForTomorrow();

    clock.setNow('2027-04-11T07:59:00');
    expect(reminders.fireDue()).toEqual([]);
    clock.setNow('2027-04-11T08:00:00');
    expect(reminders.fireDue()).toMatchObject([
      { title: 'Sow Carrot Nantes outdoors' },
    ]);
  });

  test('marking the plan done before then cancels it', async () => {
    const services = await planForTomorrow();

    await press('checkbox', 'Done: Carrot Nantes, Tomorrow');

    await expectReminderDates(services, []);
  });
});
