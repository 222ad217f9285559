import { compareStrings, foldText } from './text';
import { estimatePackedYear } from './viability';

// Sorts after every year and date.
const UNKNOWN_AGE_KEY = '~';

// A packet keeps its object identity until it changes.
const nameKeyByPacket = new WeakMap();

// The tab sorts before a space, so "Pea" with any variety precedes "Pea shoots".
const getNameKey = packet => {
  let key = nameKeyByPacket.get(packet);
  if (key === undefined) {
    key = foldText(`${packet.name}\t${packet.variety ?? ''}\t`) + packet.id;
    nameKeyByPacket.set(packet, key);
  }
  return key;
};

const getAgeKey = packet =>
  `${estimatePackedYear(packet) ?? UNKNOWN_AGE_KEY}${
    packet.bestBefore ?? UNKNOWN_AGE_KEY
  }`;

// The keys are unique. The default sort compares them in native code, which is
// several times faster than a comparator under an interpreter.
const sortByKey = (packets, getKey) => {
  const keys = packets.map(getKey);
  const packetByKey = new Map();
  keys.forEach((key, index) => packetByKey.set(key, packets[index]));
  return keys.sort().map(key => packetByKey.get(key));
};

const SORT_BY_ORDER = {
  name: packets => sortByKey(packets, getNameKey),
  recent: packets =>
    [...packets].sort(
      (first, second) =>
        compareStrings(second.createdAt, first.createdAt) ||
        compareStrings(getNameKey(first), getNameKey(second)),
    ),
  oldestSeed: packets =>
    sortByKey(packets, packet => getAgeKey(packet) + getNameKey(packet)),
};

export const SORT_ORDERS = Object.keys(SORT_BY_ORDER);

/** Returns `packets` in one of `SORT_ORDERS`. Ties are in name order. */
export const sortPackets = (packets, sortOrder) =>
  SORT_BY_ORDER[sortOrder](packets);
