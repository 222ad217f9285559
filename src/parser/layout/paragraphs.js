import { hasTag } from '../text/terms';
import { LETTER } from '../text/tokenize';
import {
  continuesLine,
  getRight,
  isLabelAndValue,
  isSecondPeriod,
  LEADING_TAGS,
} from './continuation';
import { isValueTerm, LABEL_END } from './roles';

const HYPHENATED_END = new RegExp(`[${LETTER}]-$`);

const isBrokenWord = (previous, line) =>
  HYPHENATED_END.test(previous.text) &&
  !previous.terms.at(-2)?.tags.periodPart &&
  line.terms[0].kind === 'word' &&
  !isValueTerm(line.terms[0]);

/** Joins the lines of a block into paragraphs: wrapped prose, or a label and value. */
export const joinParagraphs = lines => {
  const rightMargin = lines.reduce(
    (right, line) => Math.max(right, getRight(line)),
    -Infinity,
  );
  const paragraphs = [];
  lines.forEach((line, index) => {
    const previous = lines[index - 1];
    const parts = paragraphs.at(-1);
    if (previous && isBrokenWord(previous, line)) {
      parts.push(parts.pop().slice(0, -1), line.text);
    } else if (!previous || !continuesLine(previous, line, rightMargin)) {
      paragraphs.push([line.text]);
    } else if (
      parts.length === 1 &&
      isLabelAndValue(previous, line) &&
      !hasTag(previous.terms.at(-1), LEADING_TAGS)
    ) {
      parts.push(parts.pop().replace(LABEL_END, ''), ': ', line.text);
    } else {
      parts.push(isSecondPeriod(previous, line) ? ', ' : ' ', line.text);
    }
  });
  return paragraphs.map(parts => parts.join(''));
};
