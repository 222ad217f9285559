import { screen } from '@testing-library/react-native';

import { CARROT, CARROT_PLAN, createServices, renderCalendar } from './helpers';
import { press, pressButton } from '../helpers/userActions';

const CARROT_WINDOWS = /^Carrot Nantes. Sow outdoors March to June/;

const getButton = name => screen.getByRole('button', { name });

describe('the month view', () => {
  test('marks a date with its number of sowings', async () => {
    await renderCalendar({ plans: [CARROT_PLAN] });

    expect(getButton('Saturday 17 April, 1 sowing')).toBeEnabled();
  });

  test('does not plan on a past date', async () => {
    await renderCalendar();

    expect(getButton('Friday 9 April')).toBeDisabled();
  });

  test.each([
    ['GB', 'MTWTFSS'],
    ['US', 'SMTWTFS'],
    ['EG', 'SSMTWTF'],
  ])('orders the weekdays in %s as %s', async (country, expected) => {
    await renderCalendar({
      services: createServices({ country }),
      packets: [],
    });

    const initials = screen.getAllByText(/^[MTWFS]$/, {
      includeHiddenElements: true,
    });
    expect(initials.map(text => text.props.children).join('')).toBe(expected);
  });

  test('lists overdue plans first, then the plans and windows', async () => {
    await renderCalendar({
      plans: [CARROT_PLAN, { packetId: 'carrot', date: '2027-03-01' }],
    });

    expect(
      screen.getAllByRole('heading').map(heading => heading.props.children),
    ).toEqual([
      'Calendar',
      'April 2027',
      'Overdue',
      'Saturday 17 April',
      'To sow in April',
    ]);
  });

  test('reads "Tomorrow" at 23:00 for the next day', async () => {
    await renderCalendar({
      services: createServices({ time: '23:00' }),
      plans: [{ ...CARROT_PLAN, date: '2027-04-11' }],
    });

    expect(
      screen.getByRole('heading', { name: 'Tomorrow, Sunday 11 April' }),
    ).toBeOnTheScreen();
  });

  test('drops the window bars of a used-up packet', async () => {
    await renderCalendar({
      packets: [{ ...CARROT, status: 'usedUp' }],
      plans: [CARROT_PLAN],
    });

    expect(screen.queryByRole('button', { name: CARROT_WINDOWS })).toBeNull();
    expect(screen.getByText('Not in stock')).toBeOnTheScreen();
  });
});

describe('the season view', () => {
  test('reaches the year that is 18 months ahead, and no further', async () => {
    await renderCalendar({ plans: [{ ...CARROT_PLAN, date: '2028-10-10' }] });

    await press('radio', 'Season');
    await pressButton('Next year');

    expect(
      getButton('Carrot Nantes. Sow outdoors March to June. 1 sowing'),
    ).toBeOnTheScreen();
    expect(getButton('Next year')).toBeDisabled();
  });

  test('lists a used-up packet only while it has a plan', async () => {
    await renderCalendar({
      packets: [
        { ...CARROT, status: 'usedUp' },
        { name: 'Leek', status: 'usedUp' },
      ],
      plans: [CARROT_PLAN],
    });

    await press('radio', 'Season');

    expect(
      getButton('Carrot Nantes. Not in stock. 1 sowing'),
    ).toBeOnTheScreen();
    expect(screen.queryByText('Leek')).toBeNull();
  });
});

describe('sharing', () => {
  test('shares the plans as a calendar file', async () => {
    const { fileSharer } = await renderCalendar({ plans: [CARROT_PLAN] });

    await pressButton('Share plans as a calendar file');

    expect(fileSharer.sharedFiles).toEqual([
      {
        fileName: 'sowshelf.ics',
        mimeType: 'text/calendar',
        text: expect.stringContaining('SUMMARY:Sow Carrot Nantes outdoors'),
      },
    ]);
  });

  test('says when the file cannot be shared', async () => {
    const { fileSharer } = await renderCalendar({ plans: [CARROT_PLAN] });
    fileSharer.setShareError(new Error('No space left on device'));

    await pressButton('Share plans as a calendar file');

    expect(
      screen.getByText('The calendar file could not be shared.'),
    ).toBeOnTheScreen();
  });
});
