import { CROPS } from '../../crops';
import { foldText } from '../../utils/text';

const GENUS = '[A-Z][a-z]+(?:a|um|us|is|ys|on|x)';
const SPECIES = '[a-z]+(?:a|um|us|is|ens|ans|ii|ae|or|oides)';
const LATIN_BINOMIAL = new RegExp(`^${GENUS} (?:x )?${SPECIES}\\b`);

const splitLatinName = text =>
  foldText(text)
    .replace(/ [x×] /, ' ')
    .split(' ');

let cropsByGenus;

const indexCropsByGenus = () =>
  CROPS.reduce((map, crop) => {
    const [genus] = splitLatinName(crop.latinName);
    return map.set(genus, [...(map.get(genus) ?? []), crop]);
  }, new Map());

/**
 * Lists the catalogue's crops of the species that `text` starts with; null unless it
 * is a Latin name. `hasCommonName` tells that `text` also names a crop in plain words.
 */
export const findLatinCrops = (text, hasCommonName) => {
  cropsByGenus ??= indexCropsByGenus();
  const [genus, species] = splitLatinName(text);
  const genusCrops = (species && cropsByGenus.get(genus)) || [];
  const crops = genusCrops.filter(
    crop => splitLatinName(crop.latinName)[1] === species,
  );
  const evidence = [genusCrops.length > 0, LATIN_BINOMIAL.test(text)];
  // A genus may be the common name too: "Cosmos Purity", "Zinnia géant".
  const isLatin = hasCommonName
    ? evidence.every(Boolean)
    : evidence.some(Boolean);
  return crops.length > 0 || isLatin ? crops : null;
};
