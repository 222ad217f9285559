import { act, fireEvent, screen } from '@testing-library/react-native';
import { Swipeable } from 'react-native-gesture-handler';
import { updatePacket } from '../../src/store';
import { fillField, press, pressButton } from '../helpers/userActions';
import {
  dispatchAction,
  getFirstPacket,
  getLibraryTitles,
  renderLibrary,
} from './helpers';

const SEARCH_LABEL = 'Search name or variety';
const BASIL = { name: 'Basil', type: 'herb', sowIndoorMonths: [3, 4] };
const USED_UP_LEEK = { name: 'Leek', sowIndoorMonths: [4], status: 'usedUp' };

const getRow = name => screen.getByRole('button', { name });

const swipeRow = () =>
  act(() => screen.UNSAFE_getByType(Swipeable).props.onSwipeableOpen('right'));

test('counts the packets and the stock to sow now', async () => {
  await renderLibrary({ packets: [BASIL, USED_UP_LEEK, { name: 'Pea' }] });

  expect(screen.getByText(/3 packets · 1 to sow now/)).toBeVisible();
});

test('speaks the type, badges and windows of a row', async () => {
  await renderLibrary({
    packets: [{ ...BASIL, status: 'usedUp', bestBefore: '2026-12-31' }],
  });

  expect(
    getRow('Basil, Herb, Used up, Check viability, Sow indoors March to April'),
  ).toBeVisible();
});

test('hides used-up packets when the toggle is off', async () => {
  await renderLibrary({ packets: [BASIL, USED_UP_LEEK] });

  await press('switch', 'Show used-up packets');

  expect(getLibraryTitles()).toEqual(['Basil']);
});

test('shows where a search result is stored', async () => {
  await renderLibrary({ packets: [{ ...BASIL, storageLocation: 'Binder 2' }] });

  await fillField(SEARCH_LABEL, 'binder 2');

  expect(screen.getByText('Binder 2')).toBeVisible();
});

test('finds a packet by the name it was given during the search', async () => {
  await renderLibrary({ packets: [BASIL] });
  await fillField(SEARCH_LABEL, 'mohre');

  await dispatchAction(updatePacket(getFirstPacket().id, { name: 'Möhre' }));

  expect(getLibraryTitles()).toEqual(['Möhre']);
});

test('clears the search, the type and the toggle from the no-results state', async () => {
  await renderLibrary({
    packets: [BASIL, USED_UP_LEEK],
    preferences: { libraryShowsUsedUp: false },
  });
  await press('radio', 'Flower');
  await fillField(SEARCH_LABEL, 'okra');

  await pressButton('Clear filters');

  expect(getLibraryTitles().sort()).toEqual(['Basil', 'Leek']);
});

test('shows the age of the seed when the oldest comes first', async () => {
  await renderLibrary({ packets: [{ ...BASIL, packedYear: 2026 }] });

  await pressButton('Sort');
  await press('radio', 'Oldest seed first');

  expect(await screen.findByText('Packed in 2026')).toBeVisible();
});

test('starts in the sort order that was chosen last', async () => {
  await renderLibrary({
    packets: [BASIL, { name: 'Pea', packedYear: 2020 }],
    preferences: { librarySortOrder: 'oldestSeed' },
  });

  expect(getLibraryTitles()).toEqual(['Pea', 'Basil']);
});

describe('marking a packet used up', () => {
  test('follows a swipe', async () => {
    await renderLibrary({ packets: [BASIL] });

    swipeRow();

    expect(getRow(/^Basil, Herb, Used up/)).toBeVisible();
  });

  test('is an accessibility action of the row', async () => {
    await renderLibrary({ packets: [BASIL] });

    fireEvent(getRow(/^Basil/), 'accessibilityAction', {
      nativeEvent: { actionName: 'markUsedUp' },
    });

    expect(getFirstPacket().status).toBe('usedUp');
  });

  test('can be undone after the row has left the list', async () => {
    await renderLibrary({
      packets: [BASIL],
      preferences: { libraryShowsUsedUp: false },
    });
    swipeRow();

    await pressButton('Undo');

    expect(getLibraryTitles()).toEqual(['Basil']);
  });
});

test.each([
  ['Add manually', 'Add a packet'],
  ['Import a spreadsheet', /^Import/],
])('"%s" in the empty state opens its screen', async (label, heading) => {
  await renderLibrary();

  await pressButton(label);

  expect(await screen.findByRole('heading', { name: heading })).toBeVisible();
});
