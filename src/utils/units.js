// Lengths are stored in whole millimetres and temperatures in degrees Celsius.
// `units` is the setting: 'metric' or 'imperial'.
export const MILLIMETRES_PER_UNIT = {
  mm: 1,
  cm: 10,
  m: 1000,
  in: 25.4,
  ft: 304.8,
};

const IMPERIAL_COUNTRIES = ['US', 'LR', 'MM'];

const COMMON_INCH_FRACTIONS = [
  [1, 32],
  [1, 16],
  [1, 8],
  [3, 16],
  [1, 4],
  [3, 8],
  [1, 2],
  [5, 8],
  [3, 4],
  [7, 8],
];

export const getDefaultUnits = country =>
  IMPERIAL_COUNTRIES.includes(country) ? 'imperial' : 'metric';

export const getLengthUnit = units => (units === 'imperial' ? 'in' : 'cm');

export const getTemperatureUnit = units => (units === 'imperial' ? '°F' : '°C');

export const roundTo = (value, decimalCount) =>
  Math.round(value * 10 ** decimalCount) / 10 ** decimalCount;

export const toMillimetres = (value, unit) =>
  // The inner rounding removes binary error, so that exact halves round up.
  Math.round(roundTo(value * MILLIMETRES_PER_UNIT[unit], 6));

export const fromMillimetres = (lengthMm, unit) =>
  lengthMm / MILLIMETRES_PER_UNIT[unit];

export const toCelsius = fahrenheit => roundTo(((fahrenheit - 32) * 5) / 9, 1);

export const toFahrenheit = celsius => (celsius * 9) / 5 + 32;

/**
 * Reads one typed number: `0,5`, `0.5`, `1/4`, `½`, `1 1/2` or `1½`.
 * Returns null when `text` is anything else.
 */
export const parseNumber = text => {
  const normalized = text
    .replace(/[¼-¾⅐-⅞]/g, fraction => ` ${fraction.normalize('NFKD')}`)
    .replace('⁄', '/')
    .replace('−', '-')
    .replace(',', '.')
    .trim();
  if (/^-?(\d+\.?\d*|\.\d+)$/.test(normalized)) {
    return Number(normalized);
  }
  const fraction = /^(?:(\d+)\s+)?(\d+)\/([1-9]\d*)$/.exec(normalized);
  return fraction && Number(fraction[1] ?? 0) + fraction[2] / fraction[3];
};

/** Reads a length typed in the unit of `units`, as millimetres or null. */
export const parseLength = (text, units) => {
  const value = parseNumber(text);
  return value === null ? null : toMillimetres(value, getLengthUnit(units));
};

/** Reads a temperature typed in the unit of `units`, as Celsius or null. */
export const parseTemperature = (text, units) => {
  const value = parseNumber(text);
  if (value === null) {
    return null;
  }
  return units === 'imperial' ? toCelsius(value) : roundTo(value, 1);
};

export const formatNumber = (value, decimalSeparator = '.') =>
  String(value).replace('.', decimalSeparator);

/** Formats a length without its unit. A non-zero length never shows as zero. */
const formatLengthValue = (lengthMm, units, decimalSeparator) => {
  const value = fromMillimetres(lengthMm, getLengthUnit(units));
  return formatNumber(roundTo(value, 1) || roundTo(value, 2), decimalSeparator);
};

const formatNearestFraction = inches => {
  const getDistance = ([numerator, denominator]) =>
    Math.abs(numerator / denominator - inches);
  return COMMON_INCH_FRACTIONS.reduce((nearest, fraction) =>
    getDistance(fraction) < getDistance(nearest) ? fraction : nearest,
  ).join('/');
};

/** Formats a length with its unit: `30 cm`, `11.8 in` or `0.2 in (1/4)`. */
export const formatLength = (lengthMm, units, decimalSeparator) => {
  const value = formatLengthValue(lengthMm, units, decimalSeparator);
  const text = `${value} ${getLengthUnit(units)}`;
  const inches = fromMillimetres(lengthMm, 'in');
  return units === 'imperial' && inches > 0 && roundTo(inches, 1) < 1
    ? `${text} (${formatNearestFraction(inches)})`
    : text;
};

/** Formats a length for an input: a fraction when that is exact to the mm. */
export const formatLengthInput = (lengthMm, units, decimalSeparator) => {
  const fraction = formatNearestFraction(fromMillimetres(lengthMm, 'in'));
  return units === 'imperial' && parseLength(fraction, units) === lengthMm
    ? fraction
    : formatLengthValue(lengthMm, units, decimalSeparator);
};

export const formatTemperatureValue = (celsius, units, decimalSeparator) =>
  formatNumber(
    units === 'imperial'
      ? Math.round(toFahrenheit(celsius))
      : roundTo(celsius, 1),
    decimalSeparator,
  );

/** Formats a range of which either bound may be null; null when both are. */
export const formatTemperatureRange = (minC, maxC, units, decimalSeparator) => {
  const [minimum, maximum] = [minC, maxC].map(celsius =>
    celsius === null
      ? null
      : formatTemperatureValue(celsius, units, decimalSeparator),
  );
  const unit = getTemperatureUnit(units);
  if (minimum === maximum) {
    return minimum === null ? null : `${minimum} ${unit}`;
  }
  if (maximum === null) {
    return `≥ ${minimum} ${unit}`;
  }
  return minimum === null
    ? `≤ ${maximum} ${unit}`
    : `${minimum}–${maximum} ${unit}`;
};
