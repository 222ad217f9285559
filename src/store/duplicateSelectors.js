import { createSelector } from '@reduxjs/toolkit';
import { getDuplicateKey } from '../utils/packets';
import { selectAllPackets } from './selectors';

/** One packet for each distinct name and variety, by `getDuplicateKey`. */
export const selectPacketsByDuplicateKey = createSelector(
  selectAllPackets,
  packets => new Map(packets.map(packet => [getDuplicateKey(packet), packet])),
);
