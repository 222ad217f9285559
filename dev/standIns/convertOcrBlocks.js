// A gap wider than this many line heights separates two table cells.
const MAX_WORD_GAP_RATIO = 1.5;

const splitIntoCells = words => {
  const lineHeight = Math.max(...words.map(({ bbox }) => bbox.y1 - bbox.y0));
  const cells = [];
  words.forEach((word, index) => {
    const gap =
      index === 0 ? Infinity : word.bbox.x0 - words[index - 1].bbox.x1;
    if (gap > lineHeight * MAX_WORD_GAP_RATIO) {
      cells.push([]);
    }
    cells.at(-1).push(word);
  });
  return cells;
};

const createLine = words => {
  const left = words[0].bbox.x0;
  const top = Math.min(...words.map(({ bbox }) => bbox.y0));
  const right = words.at(-1).bbox.x1;
  const bottom = Math.max(...words.map(({ bbox }) => bbox.y1));
  return {
    text: words.map(word => word.text).join(' '),
    frame: { left, top, width: right - left, height: bottom - top },
  };
};

/**
 * Converts Tesseract's blocks to ML Kit's lines. Tesseract joins a table row
 * into one line; ML Kit returns a line for each cell.
 */
export const convertOcrBlocks = blocks =>
  blocks
    .flatMap(block => block.paragraphs)
    .flatMap(paragraph => paragraph.lines)
    .flatMap(line => splitIntoCells(line.words))
    .map(createLine);
