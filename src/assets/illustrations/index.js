import { findCrop } from '../../crops';
import { DRAWINGS } from './drawings';
import fluentEmoji from './fluentEmoji.generated.json';
import namesByTint from './tints.json';

const TYPE_ILLUSTRATIONS = {
  vegetable: 'leafy-green',
  herb: 'herb',
  flower: 'cherry-blossom',
  other: 'seedling',
};

const getBody = name => fluentEmoji[name] ?? DRAWINGS[name].join('');

const ILLUSTRATIONS = new Map(
  Object.entries(namesByTint).flatMap(([tint, names]) =>
    names.map(name => [
      name,
      {
        svg: `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 32 32">${getBody(name)}</svg>`,
        tint,
      },
    ]),
  ),
);

/** Returns `{svg, tint}`, the same object on every call for one `name`. */
export const getIllustration = name => {
  if (!ILLUSTRATIONS.has(name)) {
    throw new Error(`Unknown illustration name "${name}".`);
  }
  return ILLUSTRATIONS.get(name);
};

/** Returns the illustration of the crop in `name`, else the one for `type`. */
export const getPacketIllustration = ({ name, type }) =>
  getIllustration(
    findCrop(name)?.illustration ?? TYPE_ILLUSTRATIONS[type ?? 'other'],
  );
