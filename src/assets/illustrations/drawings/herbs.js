import {
  AMBER,
  DARK_GREEN,
  GREEN,
  LILAC,
  LIME,
  MID_GREEN,
  PURPLE,
  TAN,
  YELLOW,
} from './palette';
import {
  drawDots,
  drawEllipse,
  drawLeaf,
  drawLine,
  drawRing,
  drawShape,
  transformShapes,
} from './shapes';

const basil = [
  drawLine(DARK_GREEN, 1.6, 'M16 12V29.5'),
  transformShapes([16, 23, -72, 1.2], drawLeaf(DARK_GREEN, GREEN)),
  transformShapes([16, 23, 72, 1.2], drawLeaf(DARK_GREEN, GREEN)),
  transformShapes([16, 15, -52], drawLeaf(MID_GREEN, LIME)),
  transformShapes([16, 15, 52], drawLeaf(MID_GREEN, LIME)),
  transformShapes([16, 13, 0, 0.92], drawLeaf(GREEN, DARK_GREEN)),
];

const PARSLEY_LOBE =
  'M0 1-3-4-1.5-4-1.9-6.3-.8-5.8 0-8 .8-5.8 1.9-6.3 1.5-4 3-4Z';

const drawParsleyLeaf = color =>
  [-62, 0, 62]
    .map(angle =>
      transformShapes(
        [0, 0, angle],
        drawShape(color, PARSLEY_LOBE),
        drawLine(color, 0.9, PARSLEY_LOBE),
      ),
    )
    .join('');

const parsley = [
  drawLine(MID_GREEN, 1.3, 'M16 30V10M16 26Q14 22 10 19.5M16 26Q18 22 22 19.5'),
  transformShapes([10, 19.5, -52, 0.95], drawParsleyLeaf(DARK_GREEN)),
  transformShapes([22, 19.5, 52, 0.95], drawParsleyLeaf(DARK_GREEN)),
  transformShapes([16, 11, 0, 1.1], drawParsleyLeaf(MID_GREEN)),
];

const CHIVE_FLOWER =
  drawRing(9, drawEllipse(PURPLE, 0, -2.7, 1.2, 1.6)) +
  drawRing(6, drawEllipse(LILAC, 0, -1.3, 1, 1.4));

const chives = [
  drawLine(
    GREEN,
    1.5,
    'M13 29.5Q13 20 5 13M15.5 29.5Q16 14 15.5 3M19 29.5Q19 21 27 15',
  ),
  drawLine(DARK_GREEN, 1.5, 'M14.3 29.5Q15 18 10 8M17.5 29.5Q17 18 22 9'),
  transformShapes([9.5, 7], CHIVE_FLOWER),
  transformShapes([22.5, 8], CHIVE_FLOWER),
  drawLine(TAN, 2, 'M13 24H19'),
];

const DILL_FROND = drawLine(
  MID_GREEN,
  1,
  'M0 0V-11M0-3l-2.6-3M0-3l2.6-3M0-6.5l-2-2.6M0-6.5l2-2.6',
);
const DILL_RAY =
  drawLine(DARK_GREEN, 0.9, 'M0 0V-10') +
  drawDots(AMBER, 1.3, [
    [-1.4, -10.3],
    [1.4, -10.3],
  ]) +
  drawEllipse(YELLOW, 0, -11.7, 1.5);

const dill = [
  transformShapes([16, 28, -62], DILL_FROND),
  transformShapes([16, 28, 62], DILL_FROND),
  drawLine(DARK_GREEN, 1.4, 'M16 15V30'),
  ...[-64, -32, 0, 32, 64].map(angle =>
    transformShapes([16, 15.5, angle], DILL_RAY),
  ),
];

const LAVENDER_SPIKE =
  drawLine(DARK_GREEN, 1.1, 'M0 0V-22') +
  [-12, -15.5, -19, -22.5]
    .map((y, index) =>
      [-42, 42]
        .map(angle =>
          transformShapes(
            [0, y, angle],
            drawEllipse(index % 2 ? LILAC : PURPLE, 0, -1.7, 1.3, 2),
          ),
        )
        .join(''),
    )
    .join('') +
  drawEllipse(PURPLE, 0, -26, 1.3, 2);

const lavender = [
  transformShapes([15, 30, -23, 0.92], LAVENDER_SPIKE),
  transformShapes([17, 30, 23, 0.92], LAVENDER_SPIKE),
  transformShapes([16, 30], LAVENDER_SPIKE),
];

export const HERB_DRAWINGS = { basil, parsley, chives, dill, lavender };
