import { hasTag } from '../text/terms';
import {
  getMethod,
  hasTime,
  listActivityItems,
  opensAlternative,
  opensNextStep,
} from './clauses';

// Pots and trays suggest a method without stating one.
const isStated = method => method === 'indoor' || method === 'outdoor';

const hasActivity = items => listActivityItems(items).length > 0;

const isAboutSowing = clause =>
  listActivityItems(clause).every(item => hasTag(item, ['sow', 'plant']));

// A clause without a time may give the method of its neighbour: "in May, outdoors".
const listQualifiers = (clauses, isInScope) => {
  const endIndex = clauses.findIndex(
    clause => hasTime(clause) || !isInScope(clause),
  );
  return endIndex < 0 ? clauses : clauses.slice(0, endIndex);
};

/**
 * Lists the methods ('indoor', 'outdoor' or 'container') of the time in
 * `clauses[index]`. The later clauses that it draws on are added to `usedClauses`.
 */
export const findMethods = (clauses, index, usedClauses) => {
  const clause = clauses[index];
  const earlierItems = listQualifiers(
    clauses.slice(0, index).reverse(),
    other => isAboutSowing(other) && !usedClauses.has(other),
  ).flat();
  const [earlierMethod, ownMethod] = [earlierItems, clause].map(getMethod);
  if (isStated(ownMethod)) {
    // "indoors or outdoors from March to May"
    const isShared =
      earlierMethod && opensAlternative(clause) && !hasActivity(clause);
    return isShared ? [earlierMethod, ownMethod] : [ownMethod];
  }
  if (isStated(earlierMethod)) {
    return [earlierMethod];
  }
  const needsVerb = !hasActivity([...earlierItems, ...clause]);
  const laterClauses = listQualifiers(
    clauses.slice(index + 1),
    other =>
      !opensNextStep(other) &&
      (!hasActivity(other) ||
        (needsVerb && isAboutSowing(other) && !opensAlternative(other))),
  );
  laterClauses.forEach(other => usedClauses.add(other));
  const laterMethods = laterClauses.map(getMethod).filter(isStated);
  return laterMethods.length > 0
    ? laterMethods
    : [ownMethod ?? earlierMethod ?? getMethod(laterClauses.flat())].filter(
        Boolean,
      );
};
