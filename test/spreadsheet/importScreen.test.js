import { screen, waitFor } from '@testing-library/react-native';
import { renderApp } from '../helpers/renderApp';
import { press, pressButton } from '../helpers/userActions';
import { createSeedRows, readFixture, toCsv } from './spreadsheetFiles';

const openImport = async account => {
  const { services } = await renderApp(account);
  await press('tab', 'Settings');
  await pressButton('Import a spreadsheet');
  return services;
};

const chooseFile = async (content, account) => {
  const services = await openImport(account);
  services.documentPicker.queueDocument('seeds.csv', content);
  await pressButton('Choose a file');
  return services;
};

const previewFile = async (content, account) => {
  const services = await chooseFile(content, account);
  await pressButton('Preview packets');
  return services;
};

// The export shows what the import stored, in any field.
const exportLibrary = async services => {
  await pressButton('Open library');
  await press('tab', 'Settings');
  await pressButton('Export my seeds');
  await pressButton('Export packets');
  await waitFor(() => expect(services.fileSharer.sharedFiles).toHaveLength(1));
  return services.fileSharer.sharedFiles[0].text;
};

test('shows each column with its field and sample values', async () => {
  await chooseFile('Gewas;THT\nSla;2028\nPrei;2029');

  expect(
    await screen.findByRole('button', {
      name: 'THT: Best before. 2028 · 2029',
    }),
  ).toBeOnTheScreen();
});

test('imported packets appear in the library', async () => {
  await previewFile(readFixture('plain.csv'));

  await pressButton('Import 3 packets');
  await pressButton('Open library');

  expect(await screen.findByText('Genovese')).toBeOnTheScreen();
});

test('imports every row of a list that takes several batches', async () => {
  await previewFile(toCsv(createSeedRows(600)));

  await pressButton('Import 600 packets');

  expect(await screen.findByText('600 packets imported')).toBeOnTheScreen();
});

test('shows progress while the file is read', async () => {
  const { documentPicker } = await openImport();
  documentPicker.pickDocument = async () => ({
    name: 'seeds.csv',
    byteCount: 1,
    readBytes: () => new Promise(() => {}),
  });

  await pressButton('Choose a file');

  expect(
    await screen.findByRole('progressbar', { name: 'Reading the file' }),
  ).toBeOnTheScreen();
});

test('Undo removes the imported packets and no others', async () => {
  await previewFile('Name\nLeek', { packets: [{ name: 'Basil' }] });
  await pressButton('Import 1 packet');

  await pressButton('Undo');
  await screen.findByText('Import undone');

  for (let stepCount = 3; stepCount > 0; stepCount--) {
    await pressButton('Back');
  }
  await press('tab', 'Library');
  expect(screen.getByText('Basil')).toBeOnTheScreen();
  expect(screen.queryByText('Leek')).toBeNull();
});

test('an ambiguous date blocks the preview', async () => {
  await chooseFile('Name,Best before\nLeek,03/04/2028');

  await screen.findByText('Which date is 03/04/2028?');

  expect(
    screen.getByRole('button', { name: 'Preview packets' }),
  ).toBeDisabled();
});

test('the answer about one date applies to its column', async () => {
  await chooseFile('Name,Best before\nLeek,03/04/2028\nPea,05/06/2028');

  await press('radio', '4 March 2028');
  await pressButton('Preview packets');

  expect(await screen.findByText('Best before 6 May 2028')).toBeOnTheScreen();
});

test('the grower can choose the name column', async () => {
  await chooseFile('Code,Thing\n1,Zorbo');
  await screen.findByText('Which column has the names?');

  await pressButton(/^Thing:/);
  await press('radio', 'Name');
  await pressButton('Preview packets');

  expect(await screen.findByText('Zorbo')).toBeOnTheScreen();
});

test('a field moves to the column that the grower gives it', async () => {
  await chooseFile('Name,Brand,Friend\nLeek,Plot 47,Seed swap');

  await pressButton(/^Friend:/);
  await press('radio', 'Brand');

  expect(
    await screen.findByRole('button', { name: /^Brand: Added to the notes/ }),
  ).toBeOnTheScreen();
});

test('the grower can change the unit of bare numbers', async () => {
  await chooseFile('Name,Depth\nPea,5');

  await press('radio', 'mm');
  await pressButton('Preview packets');

  expect(await screen.findByText('Depth 0.5 cm')).toBeOnTheScreen();
});

test('a column without a field goes into the notes', async () => {
  const services = await previewFile('Name,Price\nLeek,£2');

  await pressButton('Import 1 packet');

  expect(await exportLibrary(services)).toContain('In stock,Price: £2\r\n');
});

test('a column without a field can be left out', async () => {
  const services = await chooseFile('Name,Price\nLeek,£2');

  await press('switch', 'Add columns without a field to the notes');
  await pressButton('Preview packets');
  await pressButton('Import 1 packet');

  expect(await exportLibrary(services)).toContain('In stock,\r\n');
});

test('a frost window gets its months from the frost date', async () => {
  await previewFile('Name,Weeks before last frost\nTomato,6-8', {
    settings: { lastFrostDate: '05-10' },
  });

  expect(await screen.findByLabelText('Sow indoors March')).toBeOnTheScreen();
});

test('a sheet can be switched off', async () => {
  await chooseFile(readFixture('several-sheets.xlsx'));

  await press('switch', 'Import the sheet “Herbs”');
  await pressButton('Preview packets');

  expect(await screen.findByText('Import 2 packets')).toBeOnTheScreen();
});

test('lists a problem with its row, column and cause', async () => {
  await previewFile('Name,Depth\nPea,barely');

  await press('radio', 'Problems (1)');

  expect(screen.getByText('Row 2 · Depth')).toBeOnTheScreen();
  expect(screen.getByText(/^Could not be read/)).toBeOnTheScreen();
});

describe('duplicates', () => {
  const content = 'Name,Variety\nLEEK,lyon\nLeek,Musselburgh';
  const account = { packets: [{ name: 'Leek', variety: 'Lyon' }] };

  test('are flagged and skipped', async () => {
    await previewFile(content, account);

    expect(await screen.findByText('Duplicate')).toBeOnTheScreen();
    expect(screen.getByText('Import 1 packet')).toBeOnTheScreen();
  });

  test('can be imported all the same', async () => {
    await previewFile(content, account);

    await press('switch', 'Skip duplicates');

    expect(screen.getByText('Import 2 packets')).toBeOnTheScreen();
  });
});

test('Back leads from the preview to the columns', async () => {
  await previewFile('Name\nLeek');
  await screen.findByText('Import 1 packet');

  await pressButton('Back');

  expect(await screen.findByText('Check the columns')).toBeOnTheScreen();
});

test('a file over 30 MB is refused without being read', async () => {
  const { documentPicker } = await openImport();
  const readBytes = jest.fn();
  documentPicker.pickDocument = async () => ({
    name: 'seeds.xlsx',
    byteCount: 31 * 2 ** 20,
    readBytes,
  });

  await pressButton('Choose a file');

  expect(await screen.findByText('This file is too large')).toBeOnTheScreen();
  expect(readBytes).not.toHaveBeenCalled();
});

test('a failure of the picker says what to do', async () => {
  const { documentPicker } = await openImport();
  documentPicker.queueError(new Error('The provider is offline'));

  await pressButton('Choose a file');

  expect(
    await screen.findByText(/download it to this phone/),
  ).toBeOnTheScreen();
});

test('asks for the frost dates that imported packets need', async () => {
  await previewFile('Name,Start indoors\nTomato,6-8 weeks before last frost');

  await pressButton('Import 1 packet');

  expect(await screen.findByText('When do you get frost?')).toBeOnTheScreen();
});
