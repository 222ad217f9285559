import { screen } from '@testing-library/react-native';
import { fillField, press, pressButton } from '../helpers/userActions';
import { getFirstPacket, renderDetail } from './helpers';

const OLD_BATCH = {
  bestBefore: '2025-12-31',
  packedYear: 2023,
  germinationRatePercent: 40,
  germinationTestDate: '2026-02-01',
};

describe('restocking', () => {
  const DATE_LABEL = 'New best-before date';

  const openRestockSheet = async () => {
    await renderDetail({ name: 'Leek', status: 'usedUp', ...OLD_BATCH });
    await pressButton('Restock');
  };

  test('clears what described the old seed, and an empty date stays empty', async () => {
    await openRestockSheet();

    await pressButton('Put in stock');

    expect(getFirstPacket()).toMatchObject({
      status: 'inStock',
      bestBefore: null,
      packedYear: null,
      germinationRatePercent: null,
      germinationTestDate: null,
    });
  });

  test('reads a year alone as the end of that year', async () => {
    await openRestockSheet();

    await fillField(DATE_LABEL, '2030');
    await pressButton('Put in stock');

    expect(getFirstPacket().bestBefore).toBe('2030-12-31');
  });

  test('refuses a date that it cannot read', async () => {
    await openRestockSheet();

    await fillField(DATE_LABEL, 'soon');
    await pressButton('Put in stock');

    expect(screen.getByText(/^Write it like 2028/)).toBeVisible();
    expect(getFirstPacket().status).toBe('usedUp');
  });

  test('keeps the dates when the seed is not fresh', async () => {
    await openRestockSheet();

    await press('switch', 'This is fresh seed');
    await pressButton('Put in stock');

    expect(getFirstPacket()).toMatchObject({ status: 'inStock', ...OLD_BATCH });
  });

  test('can be undone', async () => {
    await openRestockSheet();
    await pressButton('Put in stock');

    await pressButton('Undo');

    expect(getFirstPacket()).toMatchObject({ status: 'usedUp', ...OLD_BATCH });
  });
});

describe('the viability badge', () => {
  const openViabilitySheet = async (fields = { bestBefore: '2025-12-31' }) => {
    await renderDetail({ name: 'Leek', ...fields });
    await pressButton('Check viability');
  };

  test.each([
    [
      { bestBefore: '2025-12-31' },
      'Its best-before date, Dec 2025, has passed.',
    ],
    [
      { packedYear: 2023 },
      'It was packed in 2023, and this seed usually keeps for 2 years.',
    ],
  ])('explains %j', async (fields, explanation) => {
    await openViabilitySheet(fields);

    expect(await screen.findByText(explanation)).toBeVisible();
  });

  test('records 6 of 10 sprouted as 60% with its date', async () => {
    await openViabilitySheet();

    await fillField('Seeds sprouted', '6');
    await pressButton('Save test');

    expect(
      await screen.findByLabelText('Germination test, 60% on 10 April 2027'),
    ).toBeOnTheScreen();
  });

  test.each([
    ['10', '11', /at most the seeds tested$/],
    ['10', '', /at most the seeds tested$/],
    ['10', '2.5', /at most the seeds tested$/],
    ['0', '0', /1 or more$/],
  ])('refuses %j tested and %j sprouted', async (tested, sprouted, error) => {
    await openViabilitySheet();

    await fillField('Seeds tested', tested);
    await fillField('Seeds sprouted', sprouted);
    await pressButton('Save test');

    expect(await screen.findByText(error)).toBeVisible();
    expect(getFirstPacket().germinationRatePercent).toBeNull();
  });
});
