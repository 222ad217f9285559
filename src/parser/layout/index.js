import { normalizeCharacters } from '../text/normalize';
import { repairRecognitionErrors } from '../text/repair';
import { groupIntoBlocks, joinFragments, joinStretchedProse } from './blocks';
import { groupIntoRows, measureLines } from './geometry';
import { removeMonthGrids } from './monthGrids';
import { joinParagraphs } from './paragraphs';
import { describeLine } from './roles';
import { labelCaptionedValues, labelRowCells, zipLabelRuns } from './tables';
import { joinWrappedLabels } from './wrappedLabels';

const isValidFrame = frame =>
  [frame?.left, frame?.top, frame?.width, frame?.height].every(
    Number.isFinite,
  ) &&
  frame.width > 0 &&
  frame.height > 0;

const cleanLines = lines =>
  (Array.isArray(lines) ? lines : [])
    .filter(line => typeof line?.text === 'string')
    .flatMap(({ text, frame }) => {
      const texts = text.split('\n');
      return texts.map(part => ({
        text: normalizeCharacters(part),
        frame: texts.length === 1 && isValidFrame(frame) ? frame : null,
      }));
    })
    .filter(line => line.text !== '');

/** Arranges the recognized lines of one side as `{rows, edgeLines}`. */
export const arrangeSide = lines => {
  const { bodyLines, edgeLines } = measureLines(cleanLines(lines));
  return { rows: groupIntoRows(bodyLines).map(joinFragments), edgeLines };
};

/**
 * Lists the paragraphs of an arranged side in reading order, with each table value
 * after its label. `editText` is applied to every line first.
 */
export const readParagraphs = ({ rows, edgeLines }, languages, editText) => {
  const describeLines = lines =>
    lines
      .map(line => ({
        ...line,
        text: repairRecognitionErrors(editText(line.text)),
      }))
      .map(line => describeLine(line, languages))
      .filter(line => line.terms.length > 0);
  const describedRows = joinStretchedProse(
    removeMonthGrids(rows.map(describeLines)),
  ).map(row =>
    row.map(line => (line.isJoined ? describeLine(line, languages) : line)),
  );
  const blocks = groupIntoBlocks(
    labelRowCells(joinWrappedLabels(describedRows, languages)),
  );
  return [
    ...blocks.flatMap(block =>
      joinParagraphs(labelCaptionedValues(zipLabelRuns(block))),
    ),
    ...describeLines(edgeLines).map(line => line.text),
  ];
};
