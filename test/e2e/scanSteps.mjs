// Steps that the scan tests and the scan states share. `device.t` translates
// the labels, so they work in every language.
export const getButton = ({ page, t }, labelKey) =>
  page.getByRole('button', { name: t(labelKey), exact: true });

export const getField = ({ page, t }, name) =>
  page.getByRole('textbox', { name: t(`common.field.${name}`), exact: true });

export const openScan = device =>
  device.page.getByRole('button', { name: /scan/i }).first().click();

/** Chooses the front and back photos of the sample packet `sampleName`. */
export const chooseSample = async (device, sampleName) => {
  const chooseButton = getButton(device, 'scan.choosePhoto');
  await device.choosePhoto(chooseButton, `${sampleName}-front.jpg`);
  await device.page.getByText(device.t('scan.hint.back')).waitFor();
  await device.choosePhoto(chooseButton, `${sampleName}-back.jpg`);
  await getButton(device, 'scan.retake').waitFor();
};

export const scanSample = async (device, sampleName) => {
  await chooseSample(device, sampleName);
  await getButton(device, 'scan.read').click();
  await getField(device, 'name').waitFor({ timeout: 120_000 });
};
