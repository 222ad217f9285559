import { zLongText, zShortText } from '../../api/generated';
import { unescapeCell } from '../cellEscaping';

const MAX_SHORT_TEXT_LENGTH = zShortText.unwrap().maxLength;

export const MAX_NOTES_LENGTH = zLongText.unwrap().maxLength;

/** Shortens `text` to `maxLength` without leaving half a surrogate pair. */
export const truncateText = (text, maxLength) =>
  text
    .slice(0, maxLength)
    .replace(/[\ud800-\udbff]$/, '')
    .trimEnd();

export const readShortTextCell = (cell, { field }) => {
  const text = unescapeCell(cell).replace(/\s*\n\s*/g, ' ');
  if (text.length <= MAX_SHORT_TEXT_LENGTH) {
    return { values: { [field]: text } };
  }
  return {
    values: { [field]: truncateText(text, MAX_SHORT_TEXT_LENGTH) },
    problem: 'tooLong',
  };
};

export const readNotesCell = cell => ({
  values: { notes: unescapeCell(cell) },
});
