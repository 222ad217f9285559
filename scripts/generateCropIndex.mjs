// Writes src/crops/generated/ from the crop catalogue.
import { writeFile } from 'node:fs/promises';
import { importAppModule } from './importAppModule.mjs';

const { buildNameIndex } = await importAppModule(
  `export * from './src/crops/buildNameIndex';`,
);

// One entry a line keeps a change of one name a small diff.
const formatJson = object => {
  const lines = Object.entries(object).map(
    ([key, value]) => `  ${JSON.stringify(key)}: ${JSON.stringify(value)}`,
  );
  return `{\n${lines.join(',\n')}\n}\n`;
};

for (const [name, content] of Object.entries(buildNameIndex())) {
  const url = new URL(`../src/crops/generated/${name}.json`, import.meta.url);
  await writeFile(url, formatJson(content));
}
