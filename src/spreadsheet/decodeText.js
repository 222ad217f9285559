import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';
import { analyse } from 'chardet';

// Strictest first. Left to rank every encoding, chardet takes some short Western
// files for Baltic or Japanese ones, and prose in UTF-8 for ISO-8859-1.
const SUPPORTED_ENCODINGS = [
  'UTF-16LE',
  'UTF-16BE',
  'UTF-8',
  'windows-1252',
  'ISO-8859-1',
];

const BLOCK_BYTE_COUNT = 1024;

// Without a JIT chardet needs 20 s per megabyte, so it gets two blocks, from the
// one with the first non-ASCII byte. Padding makes a final byte count as well.
const getSample = bytes => {
  const byteIndex = Math.max(
    bytes.findIndex(byte => byte > 0x7f),
    0,
  );
  const startIndex = byteIndex - (byteIndex % BLOCK_BYTE_COUNT);
  const sample = new Uint8Array(2 * BLOCK_BYTE_COUNT).fill(0x20);
  sample.set(bytes.subarray(startIndex, startIndex + sample.length));
  return sample;
};

export const decodeText = bytes => {
  const matches = analyse(getSample(bytes)).map(({ name }) => name);
  return legacyHookDecode(
    bytes,
    SUPPORTED_ENCODINGS.find(encoding => matches.includes(encoding)),
  );
};
