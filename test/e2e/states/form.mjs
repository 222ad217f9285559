import { getButton, getField, openScan } from '../scanSteps.mjs';

const createFormState = (name, setUp, account) => ({
  name,
  account,
  setUp: async ({ device }) => {
    await openScan(device);
    await getButton(device, 'scan.addManually').click();
    await getField(device, 'name').waitFor();
    await setUp?.(device);
  },
});

export const states = [
  createFormState('add'),
  createFormState(
    'duplicate-and-suggestion',
    async device => {
      await getField(device, 'name').fill('Carrot');
      await getField(device, 'variety').fill('Nantes 2');
    },
    { packets: [{ name: 'Carrot', variety: 'Nantes 2' }] },
  ),
  createFormState('name-required', async device => {
    await getButton(device, 'form.save').click();
    await device.openKeyboard();
  }),
  createFormState('field-errors', async device => {
    await getField(device, 'name').fill('Mystery seeds');
    await getField(device, 'depthMm').fill('deep');
    await getField(device, 'rowSpacingMm').fill('900');
    await getField(device, 'bestBefore').fill('03/04/2028');
    await getButton(device, 'form.save').click();
    await getField(device, 'brand').scrollIntoViewIfNeeded();
  }),
  createFormState('end-of-form', device =>
    getField(device, 'notes').fill('From the seed swap.'),
  ),
  createFormState('photo-source', async device => {
    await device.page.getByText(device.t('form.photos.subtitle')).click();
    await getButton(device, 'form.photos.add.front').click();
  }),
  createFormState('discard-question', async device => {
    await getField(device, 'name').fill('Mystery seeds');
    await getButton(device, 'common.discard').click();
    await device.page.getByRole('dialog').waitFor();
  }),
];
