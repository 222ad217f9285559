import { readdir } from 'node:fs/promises';
import path from 'node:path';

const STATES_DIRECTORY = new URL('../states/', import.meta.url);
const DEFAULT_DATE = '2027-03-15';

/** Device options for each way that a state is shown. */
export const VARIANTS = {
  light: {},
  dark: { colorScheme: 'dark' },
  german: { locale: 'de-DE', width: 320, height: 693 },
  'large-text': { fontScale: 2 },
};

export const listAreas = async () =>
  (await readdir(STATES_DIRECTORY)).map(fileName => path.parse(fileName).name);

export const loadStates = async area =>
  (await import(new URL(`${area}.mjs`, STATES_DIRECTORY))).states;

/** Opens a new device, with a new account, and runs the state's setUp on it. */
export const openState = async (environment, state, variantName) => {
  const account =
    state.account === null
      ? null
      : await environment.createAccount(state.account);
  const device = await environment.openDevice({
    account,
    date: DEFAULT_DATE,
    ...VARIANTS[variantName],
    ...state.deviceOptions,
  });
  const { page, t } = device;
  await state.setUp?.({ page, t, device, account, server: environment.server });
  await device.waitForIdle();
  return device;
};
