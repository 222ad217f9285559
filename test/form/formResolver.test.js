import { i18n } from '../../src/i18n';
import { createFormatters } from '../../src/i18n/formatters';
import { createFormResolver } from '../../src/screens/PacketForm/formResolver';
import {
  getChangedFields,
  toFormValues,
} from '../../src/screens/PacketForm/formValues';
import { EMPTY_PACKET_FIELDS } from '../../src/utils/packets';

const getFormatters = (units, language = 'en') =>
  createFormatters({ t: i18n.getFixedT(language), language, units });

/** Opens the form on `fields`, types `inputs` and submits. */
const submitForm = async ({ fields, inputs, units = 'metric' }) => {
  const formatters = getFormatters(units);
  const initialFields = { ...EMPTY_PACKET_FIELDS, name: 'Carrot', ...fields };
  const resolver = createFormResolver(
    initialFields,
    i18n.getFixedT('en'),
    formatters,
  );
  const values = { ...toFormValues(initialFields, formatters), ...inputs };
  const result = await resolver(values, undefined, { fields: {} });
  return { ...result, changes: getChangedFields(result.values, initialFields) };
};

test.each([
  ['depthMm', '0,5', 'metric', 5],
  ['depthMm', '1/4', 'imperial', 6],
  ['germTempMinC', '70', 'imperial', 21.1],
  ['bestBefore', '2028', 'metric', '2028-12-31'],
  ['bestBefore', '02/2028', 'metric', '2028-02-29'],
  ['variety', '  Nantes ', 'metric', 'Nantes'],
])(
  'stores %s typed as %p in %s units as %p',
  async (name, text, units, expected) => {
    const { changes } = await submitForm({ inputs: { [name]: text }, units });

    expect(changes).toEqual({ [name]: expected });
  },
);

test('keeps an untouched length and temperature when only the note changes', async () => {
  const { changes } = await submitForm({
    fields: { depthMm: 6, plantSpacingMm: 301, germTempMinC: 21 },
    inputs: { notes: 'Sweet' },
    units: 'imperial',
  });

  expect(changes).toEqual({ notes: 'Sweet' });
});

test('stores a cleared date as null', async () => {
  const { changes } = await submitForm({
    fields: { bestBefore: '2028-12-31' },
    inputs: { bestBefore: '' },
  });

  expect(changes).toEqual({ bestBefore: null });
});

test('takes the type from the name while none is chosen', async () => {
  const { values } = await submitForm({
    fields: { type: null },
    inputs: { name: 'Basil' },
  });

  expect(values.type).toBe('herb');
});

test.each([
  ['name', '   ', 'Enter a name'],
  ['name', 'a'.repeat(81), 'Use at most 80 characters'],
  ['notes', 'a'.repeat(2001), 'Use at most 2000 characters'],
  ['depthMm', 'deep', 'Enter a number, like 0.5 or 1/4'],
  ['rowSpacingMm', '501', 'At most 500 cm'],
  ['rowSpacingMm', '-1', 'At least 0 cm'],
  ['germTempMaxC', '75', 'At most 60 °C'],
  ['daysToGerminate', '1.5', 'Enter a whole number'],
  ['germinationRatePercent', '101', 'At most 100'],
  ['bestBefore', '03/04/2028', 'Write it like 2028, Dec 2028 or 3 Dec 2028'],
])('explains an invalid %s (case %#)', async (name, text, expected) => {
  const { errors } = await submitForm({ inputs: { [name]: text } });

  expect(errors[name].message).toBe(expected);
});

test('rejects a lowest temperature above the highest', async () => {
  const { errors } = await submitForm({
    inputs: { germTempMinC: '25', germTempMaxC: '10' },
  });

  expect(errors.germTempMinC.message).toBe(
    'Must not be above the highest temperature',
  );
});

test.each(['en', 'nl', 'de', 'fr'])(
  'reads back each best-before that it shows in %s',
  async language => {
    const { formatBestBefore } = getFormatters('metric', language);
    const dates = [
      '2028-02-29',
      '2028-03-31',
      '2028-06-14',
      '2028-07-31',
      '2028-09-30',
      '2028-12-01',
    ];

    const results = await Promise.all(
      dates.map(date =>
        submitForm({ inputs: { bestBefore: formatBestBefore(date) } }),
      ),
    );

    expect(results.map(({ values }) => values.bestBefore)).toEqual(dates);
  },
);
