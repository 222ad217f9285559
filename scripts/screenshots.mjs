// Usage: npm run screenshots -- [area...] [--state name]... [--variant name]...
import { mkdir } from 'node:fs/promises';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { PROJECT_DIRECTORY } from '../dev/expoCli.js';
import { writeContactSheet } from '../test/e2e/harness/contactSheet.mjs';
import { DEFAULT_OPTIONS } from '../test/e2e/harness/device.mjs';
import { startEnvironment } from '../test/e2e/harness/environment.mjs';
import { startPreview } from '../test/e2e/harness/previewBuild.mjs';
import {
  listAreas,
  loadStates,
  openState,
  VARIANTS,
} from '../test/e2e/harness/states.mjs';

const OUTPUT_DIRECTORY = path.join(PROJECT_DIRECTORY, 'screenshots');
const STATES_PER_SHEET = 5;

/** Returns requestedNames, or every known name when none was requested. */
const selectNames = (kind, requestedNames, knownNames) => {
  const unknownName = requestedNames.find(name => !knownNames.includes(name));
  if (unknownName) {
    console.error(
      `Unknown ${kind} "${unknownName}". Expected one of: ${knownNames.join(', ')}`,
    );
    process.exit(1);
  }
  return requestedNames.length > 0 ? requestedNames : knownNames;
};

const reportFailure = (label, message) => {
  console.error(`FAILED ${label}\n${message}`);
  process.exitCode = 1;
};

// A state that fails is captured too: the image usually shows the cause.
const captureState = async (environment, area, state, variantName) => {
  const label = `${area}/${state.name}.${variantName}`;
  const filePath = path.join(OUTPUT_DIRECTORY, `${label}.png`);
  await openState(environment, state, variantName).catch(error =>
    reportFailure(label, error.message),
  );
  const device = environment.devices[0];
  await device?.page.screenshot({ path: filePath });
  const errors = await environment.closeDevices();
  errors.forEach(error => reportFailure(label, error));
  return device && { name: state.name, filePath };
};

const captureVariant = async (environment, area, states, variantName) => {
  const { width, height } = { ...DEFAULT_OPTIONS, ...VARIANTS[variantName] };
  for (let index = 0; index < states.length; index += STATES_PER_SHEET) {
    const screenshots = [];
    for (const state of states.slice(index, index + STATES_PER_SHEET)) {
      screenshots.push(
        await captureState(environment, area, state, variantName),
      );
    }
    const sheetNumber = index / STATES_PER_SHEET + 1;
    const outputPath = path.join(
      OUTPUT_DIRECTORY,
      `${area}.${variantName}.${sheetNumber}.png`,
    );
    await writeContactSheet(environment.browser, {
      screenshots: screenshots.filter(Boolean),
      width,
      height,
      outputPath,
    });
    console.log(path.relative(process.cwd(), outputPath));
  }
};

const { values, positionals } = parseArgs({
  allowPositionals: true,
  options: {
    state: { type: 'string', multiple: true, default: [] },
    variant: { type: 'string', multiple: true, default: [] },
  },
});
const splitNames = lists => lists.flatMap(list => list.split(','));
const areas = selectNames('area', positionals, await listAreas());
const variantNames = selectNames(
  'variant',
  splitNames(values.variant),
  Object.keys(VARIANTS),
);
const statesByArea = await Promise.all(areas.map(loadStates));
const stateNames = selectNames(
  'state',
  splitNames(values.state),
  statesByArea.flat().map(state => state.name),
);

const preview = await startPreview();
let environment;
try {
  environment = await startEnvironment(preview.url);
  for (const [index, area] of areas.entries()) {
    const states = statesByArea[index].filter(state =>
      stateNames.includes(state.name),
    );
    await mkdir(path.join(OUTPUT_DIRECTORY, area), { recursive: true });
    for (const variantName of variantNames) {
      await captureVariant(environment, area, states, variantName);
    }
  }
} finally {
  await environment?.stop();
  await preview.stop();
}
