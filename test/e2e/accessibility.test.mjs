import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setUpHarness } from './harness/index.mjs';
import { listAreas, loadStates, openState } from './harness/states.mjs';

const areas = await Promise.all(
  (await listAreas()).map(async area => [area, await loadStates(area)]),
);

const harness = setUpHarness();

for (const [area, states] of areas) {
  for (const state of states) {
    test(`${area} ${state.name} has valid roles, labels and contrast in light and dark`, async () => {
      const device = await openState(harness, state, 'light');

      const light = await device.findAccessibilityViolations();
      await device.page.emulateMedia({ colorScheme: 'dark' });
      const dark = await device.findAccessibilityViolations();

      assert.deepEqual({ light, dark }, { light: [], dark: [] });
    });
  }
}
