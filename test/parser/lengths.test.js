import { parseBack } from './parseText';

const testLengths = cases =>
  test.each(cases)('%j', (text, expected) => {
    const { depthMm, plantSpacingMm, rowSpacingMm } = parseBack(text);

    expect({
      depth: depthMm,
      plant: plantSpacingMm,
      row: rowSpacingMm,
    }).toEqual({
      depth: null,
      plant: null,
      row: null,
      ...expected,
    });
  });

describe('reads every way of writing a length', () => {
  testLengths([
    ['Depth ¼"', { depth: 6 }],
    ['Depth 1/4-1/2 in.', { depth: 10 }],
    ['Depth 1-1/2 inches', { depth: 38 }],
    ['Depth 1"-1½"', { depth: 32 }],
    ['Depth .25 in', { depth: 6 }],
    ['Depth 1/4 in (5 mm)', { depth: 5 }],
    ['Depth 5mm/¼in', { depth: 5 }],
    ['Depth 5mm-1cm', { depth: 8 }],
    ['Depth (cm): 2', { depth: 20 }],
    ['Sow half an inch deep', { depth: 13 }],
    ['Thin to a foot apart', { plant: 305 }],
    ["Row spacing: 2-3'", { row: 762 }],
    ['Zaai een halve centimeter diep', { depth: 5 }],
    ['Saattiefe ½ cm', { depth: 5 }],
    ['Profondeur 2/3 cm', { depth: 25 }],
    ['Espacement 0,60 x 0,40 m', { plant: 400, row: 600 }],
    ['Depth: lcm\nRows: 3O crn', { depth: 10, row: 300 }],
    ['Planter à 1m50 de distance', { plant: 1500 }],
    ['Entre les rangs : 2 pi', { row: 610 }],
    ['Sow 1. 5cm deep', { depth: 15 }],
    ["Sow 1/4' deep", { depth: 6 }],
    ['Sow V2 inch deep', { depth: 13 }],
    ['Thin to S5cm apart', { plant: 50 }],
    ['Depth: 1/2', { depth: 13 }],
    ['Row spacing: 24°', { row: 610 }],
    ['Deptb: 1 cm', { depth: 10 }],
    ['Raw spacing: 12"', { row: 305 }],
  ]);
});

describe('assigns each length by the words around it', () => {
  testLengths([
    ['Cover with 1/8 inch of soil', { depth: 3 }],
    ['Sow in drills 1cm deep and 30cm apart', { depth: 10, row: 300 }],
    ['Sow in 2cm deep drills, 30cm apart', { depth: 20, row: 300 }],
    ['Sow 5cm apart in rows 45cm apart', { plant: 50, row: 450 }],
    ['Sow 2" apart. Thin to 6".', { plant: 152 }],
    ['Thin when 2 inches tall to 8 inches apart', { plant: 203 }],
    ['Thin to 1 every 12"', { plant: 305 }],
    ['Thin seedlings, when large enough to handle, to 15cm', { plant: 150 }],
    ['Plant out 45cm apart each way', { plant: 450, row: 450 }],
    [
      'Allow 30cm between plants and 45cm between rows',
      { plant: 300, row: 450 },
    ],
    ['Allow 40cm between both plants and rows', { plant: 400, row: 400 }],
    [
      'Depth 1cm Spacing 10cm Rows 30cm Height 50cm',
      { depth: 10, plant: 100, row: 300 },
    ],
    [
      '1cm depth 10cm spacing 30cm row spacing',
      { depth: 10, plant: 100, row: 300 },
    ],
    ['Spacing (plant/row): 6"/18"', { plant: 152, row: 457 }],
    ['Transplant to 3" pots, then set out 18" apart', { plant: 457 }],
    ['Prick out 5cm apart in trays. Plant out 30cm apart.', { plant: 300 }],
    ['Thin to 10cm and later to 20cm apart', { plant: 200 }],
    ['Depth ........ 1/8"', { depth: 3 }],
    ['Sow 1cm (%") deep, in rows 12° apart', { depth: 10, row: 305 }],
    [
      'Planter à 50 cm sur des lignes distantes de 70 cm',
      { plant: 500, row: 700 },
    ],
    [
      'Tracer des sillons de 1 cm de profondeur tous les 30 cm',
      { depth: 10, row: 300 },
    ],
    [
      'Afstand tussen de rijen 30 cm, in de rij 10 cm',
      { plant: 100, row: 300 },
    ],
    ['Zaai op rijen met een onderlinge afstand van 25 cm', { row: 250 }],
    [
      'Zaai in rijen, 25 cm uit elkaar, en dun uit tot 5 cm',
      { plant: 50, row: 250 },
    ],
    ['In Reihen mit 30 cm Abstand 2 cm tief säen', { depth: 20, row: 300 }],
    ['Im Abstand von 40 cm auspflanzen', { plant: 400 }],
    ['Mit 30 cm Reihenabstand und 5 cm in der Reihe', { plant: 50, row: 300 }],
    ['Repiquer à 40 cm en tous sens', { plant: 400, row: 400 }],
    [
      'Semer en poquets distants de 40 cm, sur des rangs espacés de 60 cm',
      { plant: 400, row: 600 },
    ],
    [
      'Semer dans des sillons profonds de 2 cm et distants de 30 cm',
      { depth: 20, row: 300 },
    ],
    ['Éclaircir en ne laissant qu’un plant tous les 10 cm', { plant: 100 }],
    ['Sow in shallow drills (1cm) 25cm apart', { depth: 10, row: 250 }],
    ['Samen nur dünn (0,5 cm) mit Erde bedecken', { depth: 5 }],
    ['Spacing row/plant: 2 ft / 6 in', { row: 610, plant: 152 }],
    ['Reihen- und Pflanzabstand 40 cm', { row: 400, plant: 400 }],
    [
      'Repiquer au stade 4-5 feuilles à 30 cm en tous sens',
      { row: 300, plant: 300 },
    ],
    [
      'Orange clusters on 2 ft. plants. Space 18-24 inches apart.',
      { plant: 533 },
    ],
    ['Cut 2.5cm above the soil. Thin to 10cm.', { plant: 100 }],
    ['Pro Pflanze 1 m² einplanen. Saattiefe 2 cm.', { depth: 20 }],
  ]);
});

describe('reads no length from', () => {
  testLengths([
    ['Thin when 2 inches tall', {}],
    ['Transplant when seedlings are 10cm', {}],
    ['Height 60cm, spread 30cm', {}],
    ['Height x spread: 60 x 30cm', {}],
    ['Sow in 9cm pots', {}],
    ['Sow 2 in a pot', {}],
    ['Grow in containers at least 30cm deep', {}],
    ['Sows a 10 ft row', {}],
    ['Enough for a row of 4 m', {}],
    ['Inhalt reicht für ca. 5 m Reihe', {}],
    ['Pour 3 m de ligne', {}],
    ['Voldoende voor 2 m2', {}],
    ['Deep red roots 20cm long', {}],
    ['Harvest at 10cm', {}],
    ['Plants grow 60-90cm', {}],
    ['Planting Depth Seed Spacing\n1/4" 2"', {}],
    ['Mulch 5cm deep', {}],
  ]);
});
