// Scores the packet parser on test/fixtures/packets, and exits with status 1 when a
// score is below its floor in floors.json. `--errors` also lists each wrong field.
import { readFileSync } from 'node:fs';
import { parseArgs } from 'node:util';
import { importAppModule } from './importAppModule.mjs';

const ROOT_URL = new URL('../', import.meta.url);
const INPUT_NAMES = { clean: 'exact', ocr: 'recognized' };

const readFixture = fileName =>
  readFileSync(new URL(`test/fixtures/packets/${fileName}`, ROOT_URL), 'utf8');

const { comparePacket, distortPacket, DISTORTIONS, getAccuracy, getScores } =
  await importAppModule(
    `export * from './test/parser/scoring'; export * from './test/parser/distortions';`,
  );
const { values: options } = parseArgs({
  options: { errors: { type: 'boolean' } },
});
const floors = JSON.parse(readFixture('floors.json'));

const roundPercent = percent => Math.round(percent * 10) / 10;

const scorePackets = packets => {
  const scores = Object.entries(
    getScores(packets.map(packet => packet.comparisons)),
  );
  return {
    packets: packets.length,
    ...Object.fromEntries(
      scores.map(([name, percent]) => [name, roundPercent(percent)]),
    ),
  };
};

const addComparisons = packet => ({
  ...packet,
  comparisons: comparePacket(packet),
});

const packets = Object.keys(floors.sets).flatMap(setName =>
  Object.entries(INPUT_NAMES).flatMap(([suffix, input]) =>
    readFixture(`${setName}.${suffix}.jsonl`)
      .trim()
      .split('\n')
      .map(line => addComparisons({ ...JSON.parse(line), setName, input })),
  ),
);

const scoreGroups = getGroupName => {
  const groupNames = [...new Set(packets.map(getGroupName))].sort();
  return Object.fromEntries(
    groupNames.map(name => [
      name,
      scorePackets(packets.filter(packet => getGroupName(packet) === name)),
    ]),
  );
};

const getFieldAccuracies = field =>
  Object.fromEntries(
    Object.values(INPUT_NAMES).map(input => {
      const comparisons = packets
        .filter(packet => packet.input === input)
        .map(packet =>
          packet.comparisons.find(comparison => comparison.field === field),
        );
      return [input, roundPercent(getAccuracy(comparisons))];
    }),
  );

const scoreDistortion = distortLines =>
  scorePackets(
    packets
      .filter(packet => packet.input === 'exact')
      .map(packet => addComparisons(distortPacket(packet, distortLines))),
  );

const printTable = (title, rows) => {
  console.log(`\n${title}`);
  console.table(rows);
};

const printErrors = ({ setName, input, id, comparisons }) => {
  for (const { field, actual, expected } of comparisons.filter(
    ({ isCorrect }) => !isCorrect,
  )) {
    console.log(
      `${setName} ${input} ${id} ${field}: ${JSON.stringify(actual)}, expected ${JSON.stringify(expected)}`,
    );
  }
};

const checkFloor = (name, scores, floor) => {
  for (const [scoreName, minimum] of Object.entries(floor)) {
    if (!(scores[scoreName] >= minimum)) {
      console.error(
        `${name}: ${scoreName} ${scores[scoreName]} is below its floor ${minimum}`,
      );
      process.exitCode = 1;
    }
  }
};

const setScores = scoreGroups(({ input, setName }) => `${input}, ${setName}`);
const distortionScores = Object.fromEntries(
  Object.entries(DISTORTIONS).map(([name, distortLines]) => [
    name,
    scoreDistortion(distortLines),
  ]),
);

if (options.errors) {
  packets.forEach(printErrors);
}
printTable(
  'By input, in percent',
  scoreGroups(({ input }) => input),
);
printTable('By set', setScores);
printTable(
  'By language',
  scoreGroups(({ input, locale }) => `${input}, ${locale}`),
);
printTable('Exact text with distorted layout', distortionScores);
printTable(
  'Accuracy by field',
  Object.fromEntries(
    Object.keys(packets[0].expected).map(field => [
      field,
      getFieldAccuracies(field),
    ]),
  ),
);

for (const [setName, floorByInput] of Object.entries(floors.sets)) {
  for (const [input, floor] of Object.entries(floorByInput)) {
    checkFloor(
      `${input}, ${setName}`,
      setScores[`${input}, ${setName}`],
      floor,
    );
  }
}
for (const [name, floor] of Object.entries(floors.distortions)) {
  checkFloor(name, distortionScores[name], floor);
}
