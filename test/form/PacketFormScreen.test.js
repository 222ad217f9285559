import { screen } from '@testing-library/react-native';
import { renderApp } from '../helpers/renderApp';
import { getCheckedMonths, openScan, scanFront } from '../helpers/scanPacket';
import {
  fillField,
  pickDateOrTime,
  press,
  pressButton,
} from '../helpers/userActions';

const FROST_PACKET = ['Tomato', 'Start indoors 6-8 weeks before last frost.'];
const CARROT = { name: 'Carrot', variety: 'Nantes' };

const renderReview = async (lines, account) => {
  const { services } = await renderApp(account);
  await openScan();
  await scanFront(services, lines);
};

const restockDuplicate = async () => {
  await pressButton('Restock it');
  await pressButton('Put in stock');
  await screen.findByRole('button', { name: 'Add to plan' });
};

describe('highlighting', () => {
  test('marks a field that the scan did not fill', async () => {
    await renderReview(['Carrot Nantes']);

    expect(screen.getByLabelText('Depth')).toHaveProp(
      'placeholder',
      'Not found',
    );
  });

  test('marks nothing on a packet added by hand', async () => {
    await renderApp();

    await pressButton('Add manually');

    expect(await screen.findByLabelText('Depth')).not.toHaveProp('placeholder');
  });
});

describe('frost dates', () => {
  test('fills the months once the grower gives the last frost', async () => {
    await renderReview(FROST_PACKET);

    await pressButton('Last spring frost, Not set');
    pickDateOrTime('2027-05-15');

    expect(getCheckedMonths('Sow indoors')).toEqual(['March', 'April']);
  });

  test('does not ask when the dates are set', async () => {
    await renderReview(FROST_PACKET, { settings: { lastFrostDate: '04-15' } });

    expect(screen.queryByText('When do you get frost?')).toBeNull();
  });

  test('does not ask again after the grower declined', async () => {
    await renderReview(FROST_PACKET);

    await pressButton('Later, in Settings');

    expect(screen.queryByText('When do you get frost?')).toBeNull();
  });

  test('drops the frost window when a month is edited', async () => {
    await renderReview(FROST_PACKET, { settings: { lastFrostDate: '04-15' } });
    const description = screen.getByText('6–8 weeks before the last frost');

    await press('checkbox', 'Sow indoors, April');

    expect(description).not.toBeOnTheScreen();
  });
});

describe('typical window', () => {
  test('is not filled in silently', async () => {
    await renderReview(['Tomato']);

    expect(getCheckedMonths('Sow indoors')).toEqual([]);
  });

  test('is filled in with one tap', async () => {
    await renderReview(['Tomato']);

    await pressButton('Use these months');

    expect(getCheckedMonths('Sow indoors')).toEqual([
      'February',
      'March',
      'April',
    ]);
  });

  test('moves half a year in the southern hemisphere', async () => {
    await renderReview(['Tomato'], { settings: { lastFrostDate: '10-01' } });

    await pressButton('Use these months');

    expect(getCheckedMonths('Sow indoors')).toEqual([
      'August',
      'September',
      'October',
    ]);
  });
});

describe('duplicates', () => {
  test('names the packet that is already in the library', async () => {
    await renderReview(['CARROT NANTES'], { packets: [CARROT] });

    expect(screen.getByText(/^You have Carrot Nantes in stock/)).toBeVisible();
  });

  test('withdraws the notice when the variety differs', async () => {
    await renderReview(['Carrot Nantes'], { packets: [CARROT] });

    await fillField('Variety', 'Flyaway');

    expect(screen.queryByText('Already in your library')).toBeNull();
  });

  test('restocking fills in what the stored packet lacks', async () => {
    await renderReview(['Carrot Nantes', 'Sow 1 cm deep in rows 30 cm apart'], {
      packets: [{ ...CARROT, rowSpacingMm: 250 }],
    });

    await restockDuplicate();

    expect(screen.getByLabelText('Depth, 1 cm')).toBeVisible();
  });

  test('restocking keeps the values of the stored packet', async () => {
    await renderReview(['Carrot Nantes', 'Sow 1 cm deep in rows 30 cm apart'], {
      packets: [{ ...CARROT, rowSpacingMm: 250 }],
    });

    await restockDuplicate();

    expect(screen.getByLabelText('Row spacing, 25 cm')).toBeVisible();
  });

  test('restocking gives the stored packet the scanned photo', async () => {
    await renderReview(['Carrot Nantes'], { packets: [CARROT] });

    await restockDuplicate();

    expect(
      screen.getByRole('button', { name: 'View the front' }),
    ).toBeVisible();
  });

  test('withdraws the notice on Keep both', async () => {
    await renderReview(['Carrot Nantes'], { packets: [CARROT] });

    await pressButton('Keep both');

    expect(screen.queryByText('Already in your library')).toBeNull();
  });
});

test('asks before discarding a scan', async () => {
  await renderReview(['Carrot']);

  await pressButton('Discard');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});
