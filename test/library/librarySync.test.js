import { act, screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';
import { selectHasFailedUpload, updatePacket } from '../../src/store';
import {
  changesPushed,
  syncPositionChanged,
  uploadFailed,
} from '../../src/store/accountReducer';
import { pressButton } from '../helpers/userActions';
import {
  dispatchAction,
  getFirstPacket,
  getStore,
  openPacket,
  renderLibrary,
} from './helpers';

const MAX_UPLOAD_ATTEMPTS = 5;

const packets = [{ name: 'Basil' }];

const rejectChange = async code => {
  const { id } = getFirstPacket();
  await dispatchAction(updatePacket(id, { brand: 'Hedgerow' }));
  const sentChange = getStore().getState().account.packet.change[id];
  const rejection = { code, fields: [] };
  await dispatchAction(
    changesPushed({ results: [{ type: 'packet', id, sentChange, rejection }] }),
  );
};

const failUpload = async () => {
  const packetId = getFirstPacket().id;
  await dispatchAction(updatePacket(packetId, {}, { front: 'file:///a.jpg' }));
  const targetKey = getFirstPacket().frontPhotoKey;
  for (let attempt = 0; attempt < MAX_UPLOAD_ATTEMPTS; attempt += 1) {
    await dispatchAction(uploadFailed({ packetId, targetKey }));
  }
  return packetId;
};

test('says in the header that the phone is offline', async () => {
  await renderLibrary({ packets });

  expect(await screen.findByText('Offline · 1 packet')).toBeVisible();
});

test('does not call an account empty before its first sync', async () => {
  await renderLibrary();

  await dispatchAction(syncPositionChanged({ lastSyncedAt: null }));

  expect(screen.getByText('Connect to fetch your packets')).toBeVisible();
  expect(screen.queryByText('No packets yet')).toBeNull();
});

test.each([
  ['the list', packets],
  ['the empty state', []],
])('pulling %s while offline says why nothing syncs', async (_name, rows) => {
  await renderLibrary({ packets: rows });

  await act(() => screen.UNSAFE_getByType(RefreshControl).props.onRefresh());

  expect(screen.getByText(/^You are offline/)).toBeOnTheScreen();
});

test('the retry icon of a thumbnail queues its photo again', async () => {
  await renderLibrary({ packets });
  const packetId = await failUpload();

  await pressButton('Upload the photo of Basil again');

  expect(selectHasFailedUpload(getStore().getState(), packetId)).toBe(false);
});

test('Packet Detail queues a failed photo again', async () => {
  await renderLibrary({ packets });
  const packetId = await failUpload();
  await openPacket('Basil');

  await pressButton('Try again');

  expect(selectHasFailedUpload(getStore().getState(), packetId)).toBe(false);
});

test('flags the row of a packet whose change was rejected', async () => {
  await renderLibrary({ packets });

  await rejectChange('validation_failed');

  expect(screen.getByRole('button', { name: /Not synced/ })).toBeVisible();
});

test.each([
  ['validation_failed', /^This packet was not accepted/],
  ['packet_limit_reached', /^Your account is full/],
])('Packet Detail explains the rejection %s', async (code, message) => {
  await renderLibrary({ packets });
  await rejectChange(code);

  await openPacket('Basil');

  expect(await screen.findByText(message)).toBeVisible();
});
