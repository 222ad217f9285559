import {
  CREAM,
  DARK_GREEN,
  EMERALD,
  GREEN,
  IVORY,
  LIME,
  MID_GREEN,
  ORANGE,
  RED,
  TAN,
  TEAL,
  YELLOW,
} from './palette';
import {
  drawDots,
  drawEllipse,
  drawLeaf,
  drawLine,
  drawLobedLeaf,
  drawShape,
  transformShapes,
} from './shapes';

const leek = [
  transformShapes(
    [15, 17, 40],
    drawShape(TEAL, 'M-3 3Q-4-5-9-11L-5-13.5Q-1-7 1 1Z'),
    drawShape(TEAL, 'M3 3Q4-5 9-11L5-13.5Q1-7-1 1Z'),
    drawShape(EMERALD, 'M-3 3-2.6-15 2.6-17 3 3Z'),
    drawLine(TAN, 1, 'M-1.5 14-2.6 16.3M0 14V17M1.5 14l1.1 2.3'),
    drawShape(IVORY, 'M-3.2 5H3.2V11.5C3.2 15.5-3.2 15.5-3.2 11.5Z'),
    drawShape(LIME, 'M-3.3-1 0 1.5 3.3-1 3.2 6.5H-3.2Z'),
  ),
];

const cabbage = [
  drawDots(TEAL, 7, [
    [9, 15],
    [23, 15],
    [11, 22],
    [21, 22],
  ]),
  drawEllipse(LIME, 16, 13.5, 9.5),
  drawShape(GREEN, 'M25 9C17 9 12 15 12 26C22 29 28 19 25 9Z'),
  drawShape(MID_GREEN, 'M6.5 10C14 11 19 17 19.5 26.5C9 29 4 19 6.5 10Z'),
  drawLine(
    LIME,
    0.9,
    'M16 25Q13 18 9 14.5M13.3 20 9.5 20M12.5 18.5l.3-2.7M20 19l2.5-6M21 16.5l2.3.3',
  ),
];

const cauliflower = [
  drawDots(DARK_GREEN, 6.5, [
    [8.5, 13],
    [23.5, 13],
    [16, 9],
  ]),
  drawDots(CREAM, 4.2, [
    [9.5, 15],
    [22.5, 15],
    [13, 19],
    [19, 19],
  ]),
  drawDots(IVORY, 3.8, [
    [11, 12],
    [16, 9.3],
    [21, 12],
    [16, 14.5],
  ]),
  drawLine(CREAM, 0.9, 'M12.5 12.5q1.3-1.6 3-.6M17.5 14.5q1.3-1.4 2.8-.4'),
  transformShapes([17, 28.5, -46, 1.5], drawLeaf(MID_GREEN, LIME)),
  transformShapes([15, 28.5, 46, 1.5], drawLeaf(GREEN, LIME)),
];

const kale = [
  transformShapes(
    [17, 15, 35],
    drawDots(TEAL, 3.3, [
      [0, -11],
      [-4.2, -9],
      [4.2, -9],
      [-6.5, -4.5],
      [6.5, -4.5],
      [-6.5, 0.5],
      [6.5, 0.5],
      [-4, 5],
      [4, 5],
    ]),
    drawEllipse(TEAL, 0, -2, 6.5, 9),
    drawLine(EMERALD, 2.2, 'M0 6V15.5'),
    drawLine(
      EMERALD,
      1.1,
      'M0 6V-10M0 6l-4.5-3.5M0 6l4.5-3.5M0 1l-6-4.5M0 1l6-4.5M0-4l-4-4M0-4l4-4',
    ),
  ),
];

const drawChardLeaf = (color, stemColor) =>
  drawShape(color, 'M0-9C-8-11-7-25 0-27C7-25 8-11 0-9Z') +
  drawLine(stemColor, 2.4, 'M0-1V-11') +
  drawLine(stemColor, 1, 'M0-11V-23M0-12l-3-3M0-12l3-3M0-17l-2.6-3M0-17l2.6-3');

const chard = [
  transformShapes([15, 30, -22, 0.9], drawChardLeaf(MID_GREEN, YELLOW)),
  transformShapes([17, 30, 22, 0.9], drawChardLeaf(MID_GREEN, ORANGE)),
  transformShapes([16, 30, 0, 1.03], drawChardLeaf(TEAL, RED)),
];

const drawSpinachLeaf = (color, veinColor) =>
  drawShape(color, 'M0-7C-9-6-8-19 0-22C8-19 9-6 0-7Z') +
  drawLine(color, 1.6, 'M0 0V-8') +
  drawLine(
    veinColor,
    0.9,
    'M0-8V-18M0-10l-3.2-2.5M0-10l3.2-2.5M0-14l-2.3-2M0-14l2.3-2',
  );

const spinach = [
  transformShapes([16, 29, -18, 1.18], drawSpinachLeaf(DARK_GREEN, GREEN)),
  transformShapes([13, 29, 36, 1.02], drawSpinachLeaf(GREEN, DARK_GREEN)),
];

const celery = [
  transformShapes([10, 12, -35, 1.1], drawLobedLeaf(DARK_GREEN)),
  transformShapes([22, 12, 35, 1.1], drawLobedLeaf(DARK_GREEN)),
  drawLine(MID_GREEN, 3.4, 'M10.5 12Q13 19 12.7 26.5M21.5 12Q19 19 19.3 26.5'),
  drawShape(
    GREEN,
    'M14 10H18Q18 20 20.5 26C21.5 31.5 10.5 31.5 11.5 26Q14 20 14 10Z',
  ),
  drawLine(LIME, 0.9, 'M15.3 15Q15.2 22 14.3 27M16.7 15Q16.8 22 17.7 27'),
  transformShapes([16, 11, 0, 1.2], drawLobedLeaf(MID_GREEN)),
];

const FENNEL_FROND = drawLine(
  DARK_GREEN,
  1,
  'M0 0V-7M0-1l-3-2.5M0-1l3-2.5M0-4l-2-2M0-4l2-2',
);

const fennel = [
  transformShapes([9.5, 10.5, -28], FENNEL_FROND),
  transformShapes([16, 9], FENNEL_FROND),
  transformShapes([22.5, 10.5, 28], FENNEL_FROND),
  drawLine(GREEN, 2.8, 'M12.5 18 9.5 10.5M16 18V9M19.5 18l3-7.5'),
  drawShape(
    LIME,
    'M10.5 15Q16 18 21.5 15C22 19 25 20 25 24C25 32 7 32 7 24C7 20 10 19 10.5 15Z',
  ),
  drawShape(
    IVORY,
    'M10.3 16.5C13 21 20 23 21 29.2C15 31 7 29.5 7 24C7 21 9.5 19 10.3 16.5Z',
  ),
  drawLine(
    GREEN,
    0.8,
    'M21 20q1.8 3 1.3 5.5M11 22q-.5 3 1.5 5.5M14.5 24q.2 2 1.3 4',
  ),
];

export const GREENS_DRAWINGS = {
  leek,
  cabbage,
  cauliflower,
  kale,
  chard,
  spinach,
  celery,
  fennel,
};
