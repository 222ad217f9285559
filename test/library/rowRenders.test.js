import PacketThumbnail from '../../src/components/PacketThumbnail';
import { createPackets, updatePacket } from '../../src/store';
import { fillField, press } from '../helpers/userActions';
import {
  dispatchAction,
  getFirstPacket,
  getLibraryTitles,
  renderLibrary,
} from './helpers';

// Each render of a row renders its thumbnail once.
jest.mock('../../src/components/PacketThumbnail', () => jest.fn(() => null));

const packets = ['Basil', 'Bean', 'Beetroot', 'Borage'].map(name => ({ name }));

const getRenderedNames = () =>
  PacketThumbnail.mock.calls.map(([{ packet }]) => packet.name);

test('editing one packet re-renders only its row', async () => {
  await renderLibrary({ packets });
  const { id, name } = getFirstPacket();
  PacketThumbnail.mockClear();

  await dispatchAction(updatePacket(id, { status: 'usedUp' }));

  expect(getRenderedNames()).toEqual([name]);
});

test('a keystroke that narrows the results re-renders no remaining row', async () => {
  await renderLibrary({ packets });
  await fillField('Search name or variety', 'b');
  PacketThumbnail.mockClear();

  await fillField('Search name or variety', 'ba');

  expect(getRenderedNames()).toEqual([]);
});

test('rows that arrive behind another tab wait until the Library is shown', async () => {
  await renderLibrary({ packets });
  await press('tab', 'Settings');
  PacketThumbnail.mockClear();

  await dispatchAction(createPackets([{ name: 'Aster', type: 'flower' }]));
  expect(getRenderedNames()).toEqual([]);
  await press('tab', 'Library');

  expect(getLibraryTitles()).toContain('Aster');
});
