import { screen } from '@testing-library/react-native';
import { buildMonthRows } from '../../src/planning/calendarRows';
import { updatePacket } from '../../src/store';
import { sortPackets } from '../../src/utils/packetSort';
import { press } from '../helpers/userActions';
import { dispatchAction, getFirstPacket, renderLibrary } from './helpers';

jest.mock('../../src/utils/packetSort', () => {
  const actual = jest.requireActual('../../src/utils/packetSort');
  return { ...actual, sortPackets: jest.fn(actual.sortPackets) };
});
jest.mock('../../src/planning/calendarRows', () => {
  const actual = jest.requireActual('../../src/planning/calendarRows');
  return { ...actual, buildMonthRows: jest.fn(actual.buildMonthRows) };
});

const renameBehindSettings = async () => {
  await renderLibrary({ packets: [{ name: 'Leek', sowOutdoorMonths: [4] }] });
  for (const tabName of ['This Month', 'Calendar', 'Settings']) {
    await press('tab', tabName);
  }
  sortPackets.mockClear();
  buildMonthRows.mockClear();
  await dispatchAction(updatePacket(getFirstPacket().id, { name: 'Onion' }));
};

test('an edit makes no covered tab rebuild its rows', async () => {
  await renameBehindSettings();

  expect(sortPackets).not.toHaveBeenCalled();
  expect(buildMonthRows).not.toHaveBeenCalled();
});

test.each(['Library', 'This Month', 'Calendar'])(
  '%s shows an edit that was made while it was covered',
  async tabName => {
    await renameBehindSettings();

    await press('tab', tabName);

    expect(screen.getByRole('button', { name: /^Onion/ })).toBeVisible();
  },
);
