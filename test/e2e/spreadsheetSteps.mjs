export const createCsvFile = (lines, name = 'Seed list 2027.csv') => ({
  name,
  mimeType: 'text/csv',
  buffer: Buffer.from(lines.join('\r\n')),
});

const CROPS = ['Carrot', 'Basil', 'Cosmos', 'Leek', 'Tomato'];

export const createSeedListFile = rowCount =>
  createCsvFile([
    'Crop,Variety,Sow outdoors,Best before',
    ...Array.from(
      { length: rowCount },
      (_, index) =>
        `${CROPS[index % CROPS.length]},Trial ${index + 1},Mar-Jun,2028`,
    ),
  ]);

export const getButton = ({ page, t }, key, values) =>
  page.getByRole('button', { name: t(key, values), exact: true });

export const openFromSettings = async (device, labelKey) => {
  const { page, t } = device;
  await page.getByRole('tab', { name: t('common.tab.Settings') }).click();
  await getButton(device, labelKey).click();
};

export const chooseSpreadsheet = async (device, file) => {
  await openFromSettings(device, 'settings.import');
  await device.chooseFile(getButton(device, 'spreadsheet.chooseFile'), file);
};

export const previewSpreadsheet = async (device, file) => {
  await chooseSpreadsheet(device, file);
  await getButton(device, 'spreadsheet.showPreview').click();
};

export const importSpreadsheet = async (device, file, count) => {
  await previewSpreadsheet(device, file);
  await getButton(device, 'spreadsheet.importCount', { count }).click();
  await getButton(device, 'common.undo').waitFor();
};
