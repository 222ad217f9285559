import { parseBack } from './parseText';

const NO_MONTHS = { indoor: [], outdoor: [], harvest: [] };

const readWindows = text => {
  const fields = parseBack(text);
  return {
    indoor: fields.sowIndoorMonths,
    outdoor: fields.sowOutdoorMonths,
    harvest: fields.harvestMonths,
  };
};

const testWindows = cases =>
  test.each(cases)('%j', (text, expected) => {
    expect(readWindows(text)).toEqual({ ...NO_MONTHS, ...expected });
  });

describe('reads every way of writing a period', () => {
  testWindows([
    ['Sow Mar–May', { outdoor: [3, 4, 5] }],
    ['Sow Nov–Feb', { outdoor: [11, 12, 1, 2] }],
    ['Sow between March and May.', { outdoor: [3, 4, 5] }],
    ['Sow March 15 - May 1', { outdoor: [3, 4, 5] }],
    ['Sow Feb/Mar-May', { outdoor: [2, 3, 4, 5] }],
    ['Sow from March to April/May', { outdoor: [3, 4, 5] }],
    ['Sow mid to late April', { outdoor: [4] }],
    ['Sow from early to mid spring', { outdoor: [3, 4] }],
    ['Sow in spring or autumn', { outdoor: [3, 4, 5, 9, 10, 11] }],
    ['Sow in spring (March-April)', { outdoor: [3, 4] }],
    ['Sow from March', { outdoor: [3, 4] }],
    ['Sow April onwards', { outdoor: [4, 5] }],
    [
      'Sow indoors all year round',
      { indoor: [1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12] },
    ],
    ['Zaaien vanaf maart', { outdoor: [3, 4] }],
    ['Zaaien van 15 april tot 15 juni', { outdoor: [4, 5, 6] }],
    ['Zaai vanaf april buiten tot eind juni.', { outdoor: [4, 5, 6] }],
    ['Zaaitijd: 3 t/m 5', { outdoor: [3, 4, 5] }],
    ['Aussaat ab März', { outdoor: [3, 4] }],
    ['Aussaat: Ende März/Anfang April', { outdoor: [3, 4] }],
    ['Aussaat: III-V, VIII-IX', { outdoor: [3, 4, 5, 8, 9] }],
    ['Aussaat: 3.-5. Monat', { outdoor: [3, 4, 5] }],
    ['Aussaat von III bis V ins Freiland', { outdoor: [3, 4, 5] }],
    ['Aussaat Jänner bis Feber im Haus', { indoor: [1, 2] }],
    ['Aussaat: 15.4. - 30.6.', { outdoor: [4, 5, 6] }],
    ['Semis : mars-avril-mai', { outdoor: [3, 4, 5] }],
    ['Semez de mars-avril à juin-juillet', { outdoor: [3, 4, 5, 6, 7] }],
    ['Semez dès février sous abri', { indoor: [2, 3] }],
    ["Semez au printemps ou à l'automne", { outdoor: [3, 4, 5, 9, 10, 11] }],
    ['Blooms from midsummer until frost', { harvest: [7, 8, 9, 10] }],
    [
      'Zaaien 3-5 Bloei 6-7 Hoogte 40 cm',
      { outdoor: [3, 4, 5], harvest: [6, 7] },
    ],
    ['Von Juli bis August laufend durchpflücken', { harvest: [7, 8] }],
    ['Floraison de juin aux gelées', { harvest: [6, 7, 8, 9, 10] }],
    ['Bloeit van juli tot de eerste nachtvorst', { harvest: [7, 8, 9, 10] }],
    ["Semer au printemps ou en fin d'été", { outdoor: [3, 4, 5, 8] }],
    ['Im März oder im August säen', { outdoor: [3, 8] }],
    [
      'Aussaat: 03-05 / Ernte: 06-09',
      { outdoor: [3, 4, 5], harvest: [6, 7, 8, 9] },
    ],
    ['Na de ijsheiligen ter plaatse zaaien tot eind juni', { outdoor: [5, 6] }],
    ['Sow after last frost through July', { outdoor: [4, 5, 6, 7] }],
    [
      'Blooms from midsummer until the first hard frost',
      { harvest: [7, 8, 9, 10] },
    ],
    ['Sow Mar-Jul, or Sep to overwinter', { outdoor: [3, 4, 5, 6, 7, 9] }],
  ]);
});

describe('assigns each period to its method', () => {
  testWindows([
    [
      'Sow indoors Feb-Mar outdoors Apr-May',
      { indoor: [2, 3], outdoor: [4, 5] },
    ],
    [
      'Sow Feb-Mar indoors, Apr-May outdoors',
      { indoor: [2, 3], outdoor: [4, 5] },
    ],
    [
      'Sow Feb-Mar (indoors), Apr-May (outdoors)',
      { indoor: [2, 3], outdoor: [4, 5] },
    ],
    ['Sow indoors (March) or outdoors (May)', { indoor: [3], outdoor: [5] }],
    ['Sow indoors or outdoors in April', { indoor: [4], outdoor: [4] }],
    ['Sow April-May (March under cloches)', { indoor: [3], outdoor: [4, 5] }],
    ['Sow in March in trays. Plant out in May.', { indoor: [3] }],
    ['Sow: Feb-Mar\nSow thinly in a heated propagator.', { indoor: [2, 3] }],
    [
      'INDOORS\nSow in March.\nOUTDOORS\nSow in May.',
      { indoor: [3], outdoor: [5] },
    ],
    ['For an early crop, sow under glass in February.', { indoor: [2] }],
    ['Sow indoors/outdoors: April', { indoor: [4], outdoor: [4] }],
    ['Sow in March. Place in a propagator at 20°C.', { indoor: [3] }],
    ['In april zaaien. Kiemt binnen 20 dagen.', { outdoor: [4] }],
    ['Voor een vroege oogst in januari onder glas zaaien.', { indoor: [1] }],
    ['Im April direkt ins Beet, Pflanzen später verziehen.', { outdoor: [4] }],
    ['Sow early crops in March.', { outdoor: [3] }],
    [
      'Zaai in maart binnen voor of vanaf mei direct buiten.',
      { indoor: [3], outdoor: [5, 6] },
    ],
    ['Voorzaaien in maart, uitplanten half mei.', { indoor: [3] }],
    [
      'Zaai in april in de volle grond, de zaden kiemen binnen 10 dagen.',
      { outdoor: [4] },
    ],
    ['Zaaien in een verwarmde serre: februari', { indoor: [2] }],
    [
      'Ab März auf der Fensterbank vorziehen, ab Mitte Mai ins Freie pflanzen.',
      { indoor: [3, 4] },
    ],
    ['Im März in Töpfe säen und im Mai ins Freiland setzen.', { indoor: [3] }],
    [
      'Semez en mars sous abri pour repiquer en mai en pleine terre.',
      { indoor: [3] },
    ],
    [
      'Semer en mars à 20°C en terrine, mettre en place en mai.',
      { indoor: [3] },
    ],
    ['Semer en pépinière sous châssis en février', { indoor: [2] }],
    ['Sow in modules from February to April', { indoor: [2, 3, 4] }],
    ['Semer en terrine de février à avril', { indoor: [2, 3, 4] }],
    [
      'Zaaien in potten op het balkon van april tot juni',
      { outdoor: [4, 5, 6] },
    ],
    [
      'Sow indoors or outdoors, April to June',
      { indoor: [4, 5, 6], outdoor: [4, 5, 6] },
    ],
    ['Pot marigold\nSow April-May', { outdoor: [4, 5] }],
    [
      'ZAAI IN AUG.-SEPT. BUITEN OF IN OKT. ONDER GLAS.',
      { outdoor: [8, 9], indoor: [10] },
    ],
  ]);
});

describe('separates sowing from planting out and harvest', () => {
  testWindows([
    ['Start indoors in March. Plant outdoors in May.', { indoor: [3] }],
    ['Start seeds indoors. Plant outdoors in May.', {}],
    ['Plant outdoors in May.', { outdoor: [5] }],
    ['Sow: March\nPlant: May', { outdoor: [3] }],
    ['Sow in April for harvest in July.', { outdoor: [4], harvest: [7] }],
    ['Sow in April to harvest in July.', { outdoor: [4], harvest: [7] }],
    ['Sow in August for winter salads.', { outdoor: [8] }],
    ['Sow in May and protect from frost in October.', { outdoor: [5] }],
    [
      'Sow in June. Move to final positions in autumn, to flower the following May.',
      { outdoor: [6], harvest: [5] },
    ],
    ['Harvest\nIndoors: June-July\nOutdoors: August', { harvest: [6, 7, 8] }],
    ['Zaai in maart binnen en zet de planten in mei buiten.', { indoor: [3] }],
    ['Aussaat im April, Ernte ab Juli.', { outdoor: [4], harvest: [7, 8] }],
    ['Semis en avril. Récolte 3 mois après le semis.', { outdoor: [4] }],
    [
      'A March sowing will crop from June to August',
      { outdoor: [3], harvest: [6, 7, 8] },
    ],
    [
      'Crops Jul-Sep from an April sowing',
      { outdoor: [4], harvest: [7, 8, 9] },
    ],
    [
      'Aussaat für Sommerernte März-April, für Herbsternte Juni-Juli',
      { outdoor: [3, 4, 6, 7] },
    ],
    ['Flowers appear from June to September', { harvest: [6, 7, 8, 9] }],
    [
      'Plants can go outside from late May. Sow indoors in March.',
      { indoor: [3] },
    ],
    ['Sow May-June. Keep in a cold frame over winter.', { outdoor: [5, 6] }],
    ['Ab Mitte Mai kommen die Pflanzen ins Freiland', {}],
    ['Acclimatise to outdoor conditions for 7-10 days before planting out', {}],
  ]);
});

describe('reads no months from', () => {
  testWindows([
    ['Seeds may be slow and may need heat to sow well.', {}],
    ['Do not sow outdoors in July.', {}],
    ['Sow before June.', {}],
    ['Sow by March 2029', {}],
    ['Sow 2-3 per station.', {}],
    ['Sow 3-4 seeds', {}],
    ['A winter hardy lettuce for spring cutting.', {}],
    ['Sow\nJan Feb Mar Apr May Jun Jul Aug Sep Oct Nov Dec', {}],
    ['Sow\nJan\nFeb\nMar\nApr\nMay\nJun\nJul\nAug\nSep\nOct\nNov\nDec', {}],
    ['Aussaat 1 2 3 4 5 6 7 8 9 10 11 12', {}],
    ['Semis J F M A M J J A S O N D', {}],
    ['Semez clair, la levée est lente.', {}],
  ]);
});

describe('tolerates recognition errors', () => {
  testWindows([
    ['Aussaat: Il-IV', { outdoor: [2, 3, 4] }],
    ['Aussaat: 111-V', { outdoor: [3, 4, 5] }],
    ['Aussaat: 1-v', {}],
    ['Emte: Juni—JuIi', { harvest: [6, 7] }],
    ['Sowindoors FebruarytoMarch', { indoor: [2, 3] }],
    ['S0w outdo0rs ApriI - Juiy', { outdoor: [4, 5, 6, 7] }],
    ['Harvcst: Aug-0ct', { harvest: [8, 9, 10] }],
    ['Ernte: Mal-Juli', { harvest: [5, 6, 7] }],
    ['Aussaat: UI-V', { outdoor: [3, 4, 5] }],
    ['Zaaien: maart Um mei', { outdoor: [3, 4, 5] }],
    ['Semis sous chassis de fevrier a mars', { indoor: [2, 3] }],
    ['Sow outdoors Apnl-June', { outdoor: [4, 5, 6] }],
    ['Harvest Juy to October', { harvest: [7, 8, 9, 10] }],
    ['Zaai buiten van april tot jull', { outdoor: [4, 5, 6, 7] }],
    ['Saw March-May', { outdoor: [3, 4, 5] }],
    ['Sow April ta June', { outdoor: [4, 5, 6] }],
    ['Harvst: July-Sept', { harvest: [7, 8, 9] }],
    ['Semis davril à juin', { outdoor: [4, 5, 6] }],
    ['Zaaien van meitot juli', { outdoor: [5, 6, 7] }],
    ['Blüte: Juni = Oktober', { harvest: [6, 7, 8, 9, 10] }],
    [
      'Von Juli bis Oktober die äußeren Blätter ernten',
      { harvest: [7, 8, 9, 10] },
    ],
  ]);
});
