import { getMonthsFromFrostWindows } from '../planning/frostWindows';
import { getDuplicateKey } from '../utils/packets';

// Months that the file gives are kept as they are.
const addFrostMonths = (packet, settings) => {
  const derivedMonths = Object.entries(
    getMonthsFromFrostWindows(packet.frostWindows, settings),
  ).filter(([field]) => packet[field].length === 0);
  return derivedMonths.length === 0
    ? packet
    : { ...packet, ...Object.fromEntries(derivedMonths) };
};

/**
 * Returns `{packet, isDuplicate}` for each of `packets`. Only the library's
 * packets count as duplicates: two equal rows in one file are two packets.
 */
export const createPreviewEntries = (
  packets,
  libraryByDuplicateKey,
  settings,
) =>
  packets.map(packet => ({
    packet: addFrostMonths(packet, settings),
    isDuplicate: libraryByDuplicateKey.has(getDuplicateKey(packet)),
  }));
