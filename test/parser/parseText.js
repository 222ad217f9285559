import { parsePacket } from '../../src/parser';
import { FROST_DATES } from './scoring';

export const toLines = text => text.split('\n').map(line => ({ text: line }));

/** Parses `text` as the back of a packet, without frames. */
export const parseBack = (text, frostDates = FROST_DATES) =>
  parsePacket({ frontLines: [], backLines: toLines(text), ...frostDates });

/** Builds a line whose frame fits `text` in a font of `height` pixels. */
export const createLine = (text, left, top, height = 20) => ({
  text,
  frame: { left, top, width: text.length * height * 0.5, height },
});
