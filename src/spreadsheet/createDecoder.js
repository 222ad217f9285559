import '@kayahr/text-encoding/encodings/utf-16be';
import '@kayahr/text-encoding/encodings/utf-16le';
import '@kayahr/text-encoding/encodings/windows-1252';
import { TextDecoder } from '@kayahr/text-encoding/no-encodings';
import { analyse } from 'chardet';

// The supported encodings, strictest first. Left to rank all that it knows,
// chardet takes some short Western files for Baltic or Japanese ones.
const MIN_CONFIDENCE_BY_ENCODING = {
  'UTF-16LE': 50,
  'UTF-16BE': 50,
  'UTF-8': 25,
  'windows-1252': 1,
  'ISO-8859-1': 1,
};

const BLOCK_BYTE_COUNT = 1024;

// Without a JIT chardet needs 20 s per megabyte, so it gets two blocks, from the
// one with the first non-ASCII byte.
const getSample = bytes => {
  const byteIndex = Math.max(
    bytes.findIndex(byte => byte > 0x7f),
    0,
  );
  const startIndex = byteIndex - (byteIndex % BLOCK_BYTE_COUNT);
  return bytes.subarray(startIndex, startIndex + 2 * BLOCK_BYTE_COUNT);
};

/** Returns a TextDecoder for `bytes`. Expo's own reads UTF-8 only. */
export const createDecoder = bytes => {
  const matches = analyse(getSample(bytes));
  const encoding = Object.keys(MIN_CONFIDENCE_BY_ENCODING).find(name =>
    matches.some(
      match =>
        match.name === name &&
        match.confidence >= MIN_CONFIDENCE_BY_ENCODING[name],
    ),
  );
  return new TextDecoder(encoding);
};
