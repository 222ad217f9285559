import {
  AMBER,
  CREAM,
  CRIMSON,
  DARK_GREEN,
  DARK_ORANGE,
  GREEN,
  IVORY,
  LIGHT_PINK,
  LILAC,
  LIME,
  MID_GREEN,
  ORANGE,
  PURPLE,
  RED,
  TAN,
  TEAL,
  WINE,
} from './palette';
import {
  drawEllipse,
  drawLeaf,
  drawLine,
  drawShape,
  transformShapes,
} from './shapes';

const radish = [
  transformShapes(
    [18, 14, 35],
    transformShapes([0, -1, -48, 1], drawLeaf(DARK_GREEN, GREEN)),
    transformShapes([0, -1, 48, 1], drawLeaf(DARK_GREEN, GREEN)),
    transformShapes([0, -1, 0, 1.1], drawLeaf(GREEN, DARK_GREEN)),
    drawLine(IVORY, 1.2, 'M0 12Q0 15 1.2 17'),
    drawShape(IVORY, 'M-5 9Q-2 12 0 14.5Q2 12 5 9Z'),
    drawShape(
      RED,
      'M0-2.5C9-2.5 9.5 6.5 4.2 10Q0 11.4-4.2 10C-9.5 6.5-9-2.5 0-2.5Z',
    ),
    drawLine(LIGHT_PINK, 1.2, 'M-4.8 4Q-4.8 1.4-2.8.4'),
  ),
];

const beetroot = [
  transformShapes([15, 12, -55, 1], drawLeaf(DARK_GREEN, CRIMSON)),
  transformShapes([17, 12, 55, 1], drawLeaf(DARK_GREEN, CRIMSON)),
  transformShapes([16, 12, 0, 0.9], drawLeaf(GREEN, CRIMSON)),
  drawLine(CRIMSON, 1.4, 'M16 14 14.5 11.3M16 14V11M16 14l1.5-2.7'),
  drawShape(
    WINE,
    'M16 13C27 13 27 24 19.5 26.5Q17 27.5 16 31Q15 27.5 12.5 26.5C5 24 5 13 16 13Z',
  ),
  drawLine(
    CRIMSON,
    1.2,
    'M10.5 18.5q2 .9 4 .9M18 22.5q2 0 3.5-.9M13 23.5l1.5.3',
  ),
];

const turnip = [
  transformShapes([16, 13, -40], drawLeaf(DARK_GREEN, GREEN)),
  transformShapes([16, 13, 40], drawLeaf(DARK_GREEN, GREEN)),
  transformShapes([16, 13, 0, 0.95], drawLeaf(GREEN, DARK_GREEN)),
  drawShape(
    IVORY,
    'M6.5 19H25.5C25.5 24 22 26 19.5 26.7Q17 27.5 16 31Q15 27.5 12.5 26.7C10 26 6.5 24 6.5 19Z',
  ),
  drawShape(
    PURPLE,
    'M6.5 19.5C6.3 9.5 25.7 9.5 25.5 19.5Q23 21.8 20.7 20Q16 23 11.3 20Q9 21.8 6.5 19.5Z',
  ),
  drawLine(LILAC, 1.2, 'M10 17q1-1.8 3-2.3'),
  drawLine(TAN, 0.9, 'M17 24.5q2 0 3.5-.9'),
];

const parsnip = [
  transformShapes(
    [21, 11, 42],
    transformShapes([0, 0, -35, 0.7], drawLeaf(DARK_GREEN, DARK_GREEN)),
    transformShapes([0, 0, 35, 0.7], drawLeaf(DARK_GREEN, DARK_GREEN)),
    transformShapes([0, 0, 0, 0.85], drawLeaf(GREEN, GREEN)),
    drawShape(
      TAN,
      'M0-1.5C7-1.5 6.5 3 5.2 7Q2.5 15 .7 24Q0 25.5-.7 24Q-2.5 15-5.2 7C-6.5 3-7-1.5 0-1.5Z',
    ),
    drawLine(CREAM, 1.2, 'M-4.5 3.5H-1M1 7.5H3.7M-2.6 11.5H0M.2 15.5H1.3'),
  ),
];

const pumpkin = [
  drawLine(DARK_GREEN, 2.8, 'M16 10Q15.6 6 18.5 4.5'),
  drawEllipse(DARK_ORANGE, 9.5, 18.5, 7.5, 9),
  drawEllipse(DARK_ORANGE, 22.5, 18.5, 7.5, 9),
  drawEllipse(ORANGE, 12.5, 18.7, 6, 9.7),
  drawEllipse(ORANGE, 19.5, 18.7, 6, 9.7),
  drawEllipse(AMBER, 16, 18.8, 4.4, 10),
  transformShapes([15.5, 9, -68, 0.62], drawLeaf(GREEN, DARK_GREEN)),
];

const courgette = [
  transformShapes(
    [16, 16, 45],
    drawLine(GREEN, 3, 'M0-12V-15.5'),
    drawShape(
      DARK_GREEN,
      'M0-13C3.5-13 4-10 4.2-6L5.3 9C5.8 17.5-5.8 17.5-5.3 9L-4.2-6C-4-10-3.5-13 0-13Z',
    ),
    drawLine(GREEN, 1, 'M-1.7-8-2.4 3M-2.5 6v4M1.7-8l.2 3M2-2l.5 12'),
    drawEllipse(AMBER, 0, 15.3, 1.6, 1),
  ),
];

const drawBeanPod = (color, seedColor) =>
  drawLine(DARK_GREEN, 1.1, 'M0 1Q0-2 1.5-3') +
  drawShape(
    color,
    'M0 0C3 0 2.2 4 2.2 9Q2.2 18 5.5 25C-1 22-2.6 15-2.6 9C-2.6 4-2.6 0 0 0Z',
  ) +
  drawLine(seedColor, 1.2, 'M-.2 4.5v1.5M-.2 9.5v1.5M.2 14.5l.3 1.5');

const greenBean = [
  transformShapes([15, 5, 32, 0.95], drawBeanPod(DARK_GREEN, GREEN)),
  transformShapes([22, 6, 4, 0.95], drawBeanPod(MID_GREEN, LIME)),
  transformShapes([18.5, 5, 19, 1.02], drawBeanPod(GREEN, LIME)),
];

const drawBract = color =>
  drawShape(color, 'M0 0C-6-1-5.5-7 0-11C5.5-7 6-1 0 0Z');

const artichoke = [
  drawLine(DARK_GREEN, 3.6, 'M16 24V28.5'),
  transformShapes([16, 13], drawBract(PURPLE)),
  transformShapes([13.5, 16, -20], drawBract(TEAL)),
  transformShapes([18.5, 16, 20], drawBract(TEAL)),
  transformShapes([12, 21, -32], drawBract(DARK_GREEN)),
  transformShapes([20, 21, 32], drawBract(DARK_GREEN)),
  transformShapes([16, 20], drawBract(GREEN)),
  transformShapes([14.5, 25, -48], drawBract(MID_GREEN)),
  transformShapes([17.5, 25, 48], drawBract(MID_GREEN)),
  transformShapes([16, 26, 0, 0.8], drawBract(LIME)),
];

export const VEGETABLE_DRAWINGS = {
  radish,
  beetroot,
  turnip,
  parsnip,
  pumpkin,
  courgette,
  'green-bean': greenBean,
  artichoke,
};
