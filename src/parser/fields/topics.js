import { containsTag, hasTag } from '../text/terms';

const MAX_FRAGMENT_LENGTH = 4;

/** Finds the item with one of `tags` that is nearest before `value`, else after it. */
export const findNearest = (items, value, tags) =>
  items.slice(0, items.indexOf(value)).findLast(item => hasTag(item, tags)) ??
  items.slice(items.indexOf(value)).find(item => hasTag(item, tags));

// A few words continue the sentence before them: "Germinate at 16 °C. Takes 7 days."
const isFragment = items =>
  items.length <= MAX_FRAGMENT_LENGTH &&
  !containsTag(items, ['seedling', 'sow', 'plant']) &&
  items.every(item => item.text !== ':');

/** Finds the keyword that a value is about: in its clause, else in its sentence. */
export const findTopic = (
  { value, clause, sentence: { items }, previousSentence },
  tags,
) =>
  findNearest(clause, value, tags) ??
  findNearest(items, value, tags) ??
  (isFragment(items)
    ? previousSentence?.items.findLast(item => hasTag(item, tags))
    : null);
