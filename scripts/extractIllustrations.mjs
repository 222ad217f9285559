// Copies the Fluent Emoji Flat icons in use, so that the app does not bundle
// the whole set. The set is by Microsoft, under the MIT licence.
import { writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';

const ICON_NAMES = [
  'beans',
  'bell-pepper',
  'broccoli',
  'carrot',
  'cherry-blossom',
  'cucumber',
  'ear-of-corn',
  'eggplant',
  'garlic',
  'herb',
  'hibiscus',
  'hot-pepper',
  'hyacinth',
  'leafy-green',
  'melon',
  'onion',
  'pea-pod',
  'potato',
  'seedling',
  'shamrock',
  'sheaf-of-rice',
  'strawberry',
  'sunflower',
  'tomato',
  'watermelon',
  'bouquet',
];
const OUTPUT_URL = new URL(
  '../src/assets/illustrations/fluentEmoji.generated.json',
  import.meta.url,
);

const require = createRequire(import.meta.url);
const { icons } = require('@iconify-json/fluent-emoji-flat/icons.json');
const bodies = Object.fromEntries(
  ICON_NAMES.map(name => [name, icons[name].body]),
);

writeFileSync(OUTPUT_URL, `${JSON.stringify(bodies, null, 2)}\n`);
