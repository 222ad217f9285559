import { getPacketTitle } from './packets';
import { foldText } from './text';

const toSearchText = text =>
  foldText(text)
    .replace(/['’‘]/g, '')
    .replace(/[\s.,;:#()/"“”„«»–-]+/g, ' ')
    .trim();

// A packet keeps its object identity until it changes.
const entryByPacket = new WeakMap();

// Every word of a key ends in a space, and a bar separates its fields.
const createEntry = packet => {
  const texts = [getPacketTitle(packet), packet.brand, packet.storageLocation];
  return { packet, key: `${toSearchText(texts.join(' | '))} ` };
};

/** Returns the index that `searchPackets` takes. Unchanged rows are cached. */
export const createSearchIndex = packets =>
  packets.map(packet => {
    if (!entryByPacket.has(packet)) {
      entryByPacket.set(packet, createEntry(packet));
    }
    return entryByPacket.get(packet);
  });

const filterByTerms = (entries, terms) =>
  terms.reduce(
    (matches, term) => matches.filter(entry => entry.key.includes(term)),
    entries,
  );

/**
 * Lists the packets whose name, variety, brand or storage location hold every
 * word of `query`, in any order. Where some have a label such as "binder 2"
 * exactly, only those are listed, and not "Binder 12" or "Nantes 2" in binder 1.
 */
export const searchPackets = (searchIndex, query) => {
  const text = toSearchText(query);
  const matches = filterByTerms(searchIndex, text.split(' '));
  const labels = `${text} `.match(/[^\d ]+ \d+ /g);
  const exactMatches = labels ? filterByTerms(matches, labels) : [];
  return (exactMatches.length > 0 ? exactMatches : matches).map(
    entry => entry.packet,
  );
};
