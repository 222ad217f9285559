import fc from 'fast-check';

import { runScenario } from './simulation/runScenario';
import { scenario } from './simulation/scenarios';
import { setUpServer } from './support/server';

const SCENARIO_COUNT = Number(process.env.SYNC_SCENARIO_COUNT ?? 25);
const SEED = Number(process.env.SYNC_SEED ?? 1);

// Includes the time to shrink a failing scenario.
const TIMEOUT_MS = 600000 + SCENARIO_COUNT * 10000;

const server = setUpServer();

test(
  `three devices converge and lose nothing in ${SCENARIO_COUNT} scenarios of seed ${SEED}`,
  () =>
    fc.assert(
      fc.asyncProperty(scenario, generated => runScenario(server, generated)),
      { numRuns: SCENARIO_COUNT, seed: SEED, includeErrorInReport: true },
    ),
  TIMEOUT_MS,
);
