import { hasTag } from '../text/terms';
import {
  getMethod,
  hasActivity,
  hasTime,
  isStatedMethod,
  listActivityItems,
  opensAlternative,
  opensNextStep,
} from './clauses';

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
  const earlierClauses = listQualifiers(
    clauses.slice(0, index).reverse(),
    other => isAboutSowing(other) && !usedClauses.has(other),
  );
  const earlierItems = earlierClauses.flat();
  const [earlierMethod, ownMethod] = [earlierItems, clause].map(getMethod);
  if (isStatedMethod(ownMethod)) {
    // "indoors or outdoors from March to May"
    const isShared =
      earlierMethod && opensAlternative(clause) && !hasActivity(clause);
    return isShared ? [earlierMethod, ownMethod] : [ownMethod];
  }
  if (isStatedMethod(earlierMethod)) {
    // "indoors or outdoors, from March to May"
    return opensAlternative(earlierClauses[0])
      ? earlierClauses.map(getMethod).filter(isStatedMethod)
      : [earlierMethod];
  }
  const needsVerb = !hasActivity([...earlierItems, ...clause]);
  const laterClauses = listQualifiers(
    clauses.slice(index + 1),
    other =>
      !opensNextStep(other) &&
      (!hasActivity(other) ||
        (needsVerb && isAboutSowing(other) && !other[0].tags.or)),
  );
  laterClauses.forEach(other => usedClauses.add(other));
  const laterMethods = laterClauses.map(getMethod).filter(isStatedMethod);
  return laterMethods.length > 0
    ? laterMethods
    : [ownMethod ?? earlierMethod ?? getMethod(laterClauses.flat())].filter(
        Boolean,
      );
};
