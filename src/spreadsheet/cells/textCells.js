import { zLongText, zShortText } from '../../api/generated';
import { truncateText } from '../../utils/text';
import { unescapeCell } from '../cellEscaping';

const MAX_SHORT_TEXT_LENGTH = zShortText.unwrap().maxLength;

export const MAX_NOTES_LENGTH = zLongText.unwrap().maxLength;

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
