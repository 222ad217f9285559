import { fileURLToPath } from 'node:url';
import { zipSync } from 'fflate';
import {
  chooseSpreadsheet,
  createCsvFile,
  createSeedListFile,
  getButton,
  importSpreadsheet,
  openFromSettings,
  previewSpreadsheet,
} from '../spreadsheetSteps.mjs';

const getFixturePath = fileName =>
  fileURLToPath(
    new URL(`../../fixtures/spreadsheets/${fileName}`, import.meta.url),
  );

const account = {
  packets: [{ name: 'Basil', variety: 'Genovese', type: 'herb' }],
  plans: [{ date: '2027-03-20' }, { date: '2027-02-10', status: 'done' }],
};

const seedList = createCsvFile([
  'Crop,Variety,Price,Supplier,Start indoors,Direct sow,Depth,Harvest,Sow by',
  'Carrot,Nantes 2,£2.10,Plot 47,,Mar-Jun,1,Jul-Oct,2028',
  'Basil,Genovese,£1.80,Plot 47,Mar-May,Jun,barely,Jun-Sep,09/2027',
  ',Mystery from the swap,,,,,,,',
  'Purple sprouting broccoli from the allotment society’s spring seed swap of 2026,Early Purple,,,Mar-Apr,May,1.5,Feb-Apr,2029',
  'Sweet pea,Cupani,£2.50,,Oct-Feb,when it warms up,2,Jun-Sep,2027',
]);

const createColumnsState = (name, file, finishSetUp) => ({
  name,
  setUp: async ({ device }) => {
    await chooseSpreadsheet(device, file);
    await getButton(device, 'spreadsheet.showPreview').waitFor();
    await finishSetUp?.(device);
  },
});

const createPreviewState = (name, file, finishSetUp) => ({
  name,
  account,
  setUp: async ({ device }) => {
    await previewSpreadsheet(device, file);
    await device.page.getByRole('img', { name: /^\D+3\D+3/ }).waitFor();
    await finishSetUp?.(device);
  },
});

const createRefusalState = (name, getFile) => ({
  name,
  setUp: async ({ device }) => {
    await chooseSpreadsheet(device, getFile());
    await getButton(device, 'spreadsheet.chooseAnotherFile').waitFor();
  },
});

const createBinaryFile = (name, buffer) => ({
  name,
  mimeType: 'application/octet-stream',
  buffer,
});

const openExport = ({ device }) => openFromSettings(device, 'settings.export');

export const states = [
  {
    name: 'pick',
    setUp: ({ device }) => openFromSettings(device, 'settings.import'),
  },
  {
    name: 'progress',
    setUp: async ({ device, page }) => {
      await page.evaluate(() => {
        File.prototype.arrayBuffer = () => new Promise(() => {});
      });
      await chooseSpreadsheet(device, seedList);
      await page.getByRole('progressbar').waitFor();
    },
  },
  createColumnsState('columns', seedList),
  createColumnsState('columns-end', seedList, ({ page }) =>
    page.getByRole('switch').scrollIntoViewIfNeeded(),
  ),
  createColumnsState('field-sheet', seedList, async ({ page }) => {
    await page.getByRole('button', { name: /^Supplier/ }).click();
    await page.getByRole('dialog').waitFor();
  }),
  createColumnsState(
    'date-question',
    createCsvFile(['Name,Best before', 'Leek,03/04/2028', 'Pea,05/06/2028']),
  ),
  createColumnsState(
    'missing-name',
    createCsvFile(['Code,Thing', 'A1,Sungold', 'A2,Boltardy']),
  ),
  createColumnsState('month-columns', getFixturePath('month-columns.csv')),
  createColumnsState('sheets', getFixturePath('several-sheets.xlsx')),
  createPreviewState('preview', seedList),
  createPreviewState('preview-1000', createSeedListFile(1000)),
  createPreviewState('problems', seedList, ({ page, t }) =>
    page
      .getByRole('radio', { name: t('spreadsheet.problemsTab', { total: 3 }) })
      .click(),
  ),
  createPreviewState(
    'only-duplicates',
    createCsvFile(['Name,Variety', 'Basil,Genovese']),
  ),
  {
    name: 'summary',
    account,
    setUp: ({ device }) => importSpreadsheet(device, seedList, 3),
  },
  {
    name: 'summary-frost',
    setUp: ({ device }) =>
      importSpreadsheet(
        device,
        createCsvFile([
          'Name,Start indoors',
          'Tomato,6-8 weeks before last frost',
        ]),
        1,
      ),
  },
  createRefusalState('file-too-large', () =>
    createBinaryFile('Seeds with photos.xlsx', Buffer.alloc(31 * 2 ** 20)),
  ),
  createRefusalState('too-many-rows', () => createSeedListFile(20001)),
  createRefusalState('workbook-too-large', () => {
    const files = { 'xl/workbook.xml': new Uint8Array(65 * 2 ** 20) };
    const archive = Buffer.from(zipSync(files, { level: 1 }));
    return createBinaryFile('Garden.xlsx', archive);
  }),
  createRefusalState('not-a-spreadsheet', () =>
    createBinaryFile('Catalogue.pdf', Buffer.from('%PDF-1.7')),
  ),
  createRefusalState('other-workbook', () =>
    createBinaryFile('Seeds.xls', Buffer.from('d0cf11e0a1b11ae1', 'hex')),
  ),
  createRefusalState('damaged-workbook', () =>
    createBinaryFile('Seeds.xlsx', Buffer.from('504b0304', 'hex')),
  ),
  createRefusalState('unclosed-quote', () =>
    createCsvFile(['Name', '"Kale', 'Leek']),
  ),
  createRefusalState('no-rows', () => createCsvFile(['Name,Variety'])),
  {
    name: 'file-unavailable',
    deviceOptions: { expectedErrors: [/The provider is offline/] },
    setUp: async ({ device, page }) => {
      await page.evaluate(() => {
        File.prototype.arrayBuffer = () =>
          Promise.reject(new Error('The provider is offline'));
      });
      await chooseSpreadsheet(device, seedList);
      await getButton(device, 'spreadsheet.chooseAnotherFile').waitFor();
    },
  },
  { name: 'export', account, setUp: openExport },
  {
    name: 'export-without-plans',
    account: { packets: account.packets },
    setUp: openExport,
  },
  {
    name: 'export-failed',
    account,
    deviceOptions: { expectedErrors: [/No space left/] },
    setUp: async ({ device, page }) => {
      await openExport({ device });
      await page.evaluate(() => {
        URL.createObjectURL = () => {
          throw new Error('No space left');
        };
      });
      await getButton(device, 'spreadsheet.exportAction.packets').click();
      await page.getByRole('alert').waitFor();
    },
  },
  { name: 'export-empty', setUp: openExport },
];
