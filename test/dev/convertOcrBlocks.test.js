import { convertOcrBlocks } from '../../dev/standIns/convertOcrBlocks';

const createWord = (text, x0, x1) => ({
  text,
  bbox: { x0, x1, y0: 100, y1: 120 },
});

const convertWords = words =>
  convertOcrBlocks([{ paragraphs: [{ lines: [{ words }] }] }]);

test('words a space apart form one line, with a frame around them', () => {
  expect(
    convertWords([createWord('Sweet', 10, 70), createWord('Pea', 80, 120)]),
  ).toEqual([
    {
      text: 'Sweet Pea',
      frame: { left: 10, top: 100, width: 110, height: 20 },
    },
  ]);
});

test('table cells far apart become separate lines', () => {
  const lines = convertWords([
    createWord('Depth', 10, 70),
    createWord('1', 200, 210),
    createWord('cm', 218, 250),
  ]);

  expect(lines.map(line => line.text)).toEqual(['Depth', '1 cm']);
});
