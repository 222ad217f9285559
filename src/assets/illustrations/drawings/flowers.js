import {
  AMBER,
  BLUE,
  BROWN,
  CREAM,
  CRIMSON,
  DARK_GREEN,
  DARK_ORANGE,
  DARK_PURPLE,
  GREEN,
  IVORY,
  LIGHT_BLUE,
  LILAC,
  LIME,
  MAGENTA,
  MID_GREEN,
  ORANGE,
  PINK,
  PURPLE,
  RED,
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

const STEM = [
  drawLine(DARK_GREEN, 1.6, 'M16 18V29.5'),
  transformShapes([16, 29, -66, 0.66], drawLeaf(GREEN, GREEN)),
  transformShapes([16, 29, 66, 0.66], drawLeaf(GREEN, GREEN)),
];

// `shapes` are drawn around the origin, within a radius of 11 units.
const drawFlower = (...shapes) => [
  ...STEM,
  transformShapes([16, 12.5], ...shapes),
];

const rotateShapes = (angle, ...shapes) =>
  transformShapes([0, 0, angle], ...shapes);

const poppy = drawFlower(
  rotateShapes(
    20,
    drawRing(2, drawEllipse(CRIMSON, 0, -4.8, 7, 5.6)),
    drawRing(2, drawEllipse(RED, 5, 0, 5.6, 7)),
  ),
  drawRing(10, drawEllipse(DARK_PURPLE, 0, -3.9, 0.6)),
  drawEllipse(DARK_PURPLE, 0, 0, 2.7),
  drawEllipse(GREEN, 0, 0, 1.2),
);

const marigold = drawFlower(
  drawRing(11, drawEllipse(DARK_ORANGE, 0, -7.6, 2.9)),
  drawEllipse(DARK_ORANGE, 0, 0, 7),
  drawRing(9, drawEllipse(AMBER, 0, -5.2, 2.4)),
  drawRing(6, drawEllipse(ORANGE, 0, -2.9, 2)),
  drawRing(4, drawEllipse(YELLOW, 0, -1.1, 1.3)),
);

const calendula = drawFlower(
  drawRing(12, drawEllipse(DARK_ORANGE, 0, -6.5, 1.7, 4.3)),
  rotateShapes(15, drawRing(12, drawEllipse(AMBER, 0, -5.4, 1.4, 4))),
  drawEllipse(BROWN, 0, 0, 2.8),
);

const daisy = drawFlower(
  rotateShapes(18, drawRing(10, drawEllipse(CREAM, 0, -6, 1.9, 4.2))),
  drawRing(10, drawEllipse(IVORY, 0, -6.4, 1.8, 4.5)),
  drawEllipse(AMBER, 0, 0, 3.5),
);

const cosmos = drawFlower(
  drawRing(
    7,
    drawShape(
      PINK,
      'M0 0C-2.2-4-3.4-7.5-2.2-10.2L-.9-10 0-10.9 .9-10 2.2-10.2C3.4-7.5 2.2-4 0 0Z',
    ),
  ),
  drawRing(7, drawEllipse(MAGENTA, 0, -3.4, 1.1, 2.2)),
  drawEllipse(YELLOW, 0, 0, 2.7),
);

const CORNFLOWER_FLORET = 'M0 0-1-5.5-3-9.3-1-8.6 0-11 1-8.6 3-9.3 1-5.5Z';

const cornflower = drawFlower(
  drawRing(9, drawShape(BLUE, CORNFLOWER_FLORET)),
  transformShapes(
    [0, 0, 20, 0.75],
    drawRing(9, drawShape(LIGHT_BLUE, CORNFLOWER_FLORET)),
  ),
  drawRing(7, drawEllipse(DARK_PURPLE, 0, -1.8, 0.9, 1.6)),
  drawEllipse(PURPLE, 0, 0, 1.4),
);

const zinnia = drawFlower(
  drawRing(12, drawEllipse(CRIMSON, 0, -6.8, 2.3, 3.9)),
  rotateShapes(15, drawRing(12, drawEllipse(MAGENTA, 0, -5, 1.8, 3.3))),
  drawRing(9, drawEllipse(PINK, 0, -3.3, 1.3, 2.3)),
  drawEllipse(BROWN, 0, 0, 2.2),
  drawRing(7, drawEllipse(YELLOW, 0, -2.1, 0.7)),
);

const pansy = drawFlower(
  drawDots(DARK_PURPLE, 5.4, [
    [-3.6, -5],
    [3.6, -5],
  ]),
  drawDots(PURPLE, 5, [
    [-5.5, 0],
    [5.5, 0],
  ]),
  drawEllipse(YELLOW, 0, 5.2, 6.3, 5),
  drawRing(3, drawEllipse(DARK_PURPLE, 0, 2.8, 2.1, 2.5)),
  drawEllipse(AMBER, 0, 0, 1.3),
);

const drawSweetPeaBloom = (bannerColor, wingColor) =>
  drawShape(
    bannerColor,
    'M0 4C-10 4-9-8-2-6.5Q-.7-6.2 0-5.3Q.7-6.2 2-6.5C9-8 10 4 0 4Z',
  ) +
  drawEllipse(wingColor, -1.7, 1.8, 2.3, 3.3) +
  drawEllipse(wingColor, 1.7, 1.8, 2.3, 3.3);

const sweetPea = [
  drawLine(DARK_GREEN, 1.4, 'M14 30Q17 20 12 12M15.2 25Q17 21 22 19'),
  drawLine(MID_GREEN, 1, 'M15 27.5C20 26 26 30 26 26.5Q25.5 24.5 23.7 26'),
  transformShapes([15, 27, -58, 0.8], drawLeaf(GREEN, DARK_GREEN)),
  transformShapes([22.5, 16, 28, 0.95], drawSweetPeaBloom(LILAC, PURPLE)),
  transformShapes([11, 9.5, -18, 1.1], drawSweetPeaBloom(PINK, MAGENTA)),
];

const nasturtium = [
  drawLine(DARK_GREEN, 1.4, 'M17 30Q20 24 20 16'),
  transformShapes(
    [10, 21.5],
    drawEllipse(MID_GREEN, 0, 0, 8),
    drawRing(7, drawLine(LIME, 0.8, 'M0 0V-5.8')),
  ),
  transformShapes(
    [20, 12],
    drawRing(5, drawShape(DARK_ORANGE, 'M0 0C-9-7-4-10 0-10S9-7 0 0Z')),
    drawEllipse(AMBER, 0, 0, 3.6),
    drawRing(5, drawLine(CRIMSON, 0.8, 'M0-2.2V-5.6')),
    drawEllipse(YELLOW, 0, 0, 1.6),
  ),
];

const FORGET_ME_NOT_BLOOM =
  drawRing(5, drawEllipse(LIGHT_BLUE, 0, -3.4, 2.4)) +
  drawRing(5, drawLine(IVORY, 1.2, 'M0 0V2')) +
  drawEllipse(AMBER, 0, 0, 1.3);

const forgetMeNot = [
  drawLine(DARK_GREEN, 1.2, 'M16 24 9 16M16 24l7-7M16 20V8'),
  ...STEM,
  transformShapes([16.5, 7.5], FORGET_ME_NOT_BLOOM),
  transformShapes([8, 15.5, 20], FORGET_ME_NOT_BLOOM),
  transformShapes([24, 17, -15, 0.92], FORGET_ME_NOT_BLOOM),
];

export const FLOWER_DRAWINGS = {
  poppy,
  marigold,
  calendula,
  daisy,
  cosmos,
  cornflower,
  zinnia,
  pansy,
  'sweet-pea': sweetPea,
  nasturtium,
  'forget-me-not': forgetMeNot,
};
