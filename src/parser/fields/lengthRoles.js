import { containsTag, hasTag } from '../text/terms';

export const MAX_COVER_MM = 50;
const MAX_SUFFIX_DISTANCE = 4;
const MAX_BARE_PREFIX_LENGTH = 3;

// From the most specific keyword to the least.
const SUFFIX_ROLES = [
  'rowSpacing',
  'plantSpacing',
  'seedSpacing',
  'depth',
  'size',
  'spacing',
];
const PREFIX_ROLES = [...SUFFIX_ROLES, 'row', 'thin', 'cover'];
const SPACING_SUBJECTS = ['row', 'rowSpacing', 'plantSpacing', 'seedSpacing'];

const getRole = (item, roles) => roles.find(role => item?.tags[role]);

export const isLength = item => item.kind === 'length';

/** Finds the keyword that follows a length and describes it: "1 cm deep". */
const findSuffixKeyword = ({ prefix, suffix, hasNextLength }) => {
  const index = suffix
    .slice(0, MAX_SUFFIX_DISTANCE)
    .findIndex(
      item =>
        item.isValue ||
        hasTag(item, SUFFIX_ROLES) ||
        (hasNextLength && item.tags.row),
    );
  const keyword = suffix[index];
  if (!getRole(keyword, SUFFIX_ROLES) || (keyword.tags.noun && index > 0)) {
    return null;
  }
  const labelsNextValue =
    suffix[index + 1]?.text === ':' ||
    (hasNextLength &&
      !keyword.tags.postfix &&
      containsTag(prefix.slice(-2), PREFIX_ROLES));
  if (labelsNextValue) {
    return null;
  }
  // "25 cm apart between the rows"
  const refinement =
    keyword.tags.spacing &&
    !hasNextLength &&
    suffix
      .slice(index + 1, index + 3)
      .find(item => hasTag(item, ['rowSpacing', 'plantSpacing']));
  return refinement || keyword;
};

const findPrefixRole = prefix => {
  const keywords = prefix.filter(item => hasTag(item, PREFIX_ROLES));
  const keyword = keywords.at(-1);
  // "rows at a distance of" and "distance of the rows" both give the row spacing.
  const subject =
    keyword?.tags.spacing &&
    keywords.findLast(item => item.tags.noun || hasTag(item, SPACING_SUBJECTS));
  return getRole(subject || keyword, PREFIX_ROLES);
};

const isOtherMeasurement = ({ value, clause, prefix, suffix }) =>
  suffix[0]?.tags.container ||
  (containsTag(prefix.slice(-3), ['container']) &&
    (value.lengthMm > MAX_COVER_MM || !suffix[0]?.tags.depth) &&
    !suffix[0]?.tags.spacing) ||
  containsTag(clause, ['coverage']) ||
  (containsTag(prefix, ['otherActivity']) &&
    !containsTag(clause, ['sow', 'cover', 'row', 'spacing', 'thin']));

const isCover = ({ value, clause, prefix, suffix }) =>
  value.lengthMm <= MAX_COVER_MM &&
  (containsTag(clause, ['cover']) ||
    (containsTag(suffix.slice(0, 3), ['soil']) &&
      !containsTag(prefix, ['harvest']))) &&
  !containsTag(
    [...prefix, ...suffix],
    ['spacing', 'rowSpacing', 'plantSpacing', 'thin'],
  );

// "Thin when 5 cm" gives a height, and "at the 4 leaf stage to 5 cm" does not.
const isCondition = prefix =>
  prefix.findLast(
    item =>
      item.kind === 'number' ||
      hasTag(item, ['condition', 'thin', 'transplant', 'spacing']),
  )?.tags.condition;

// Without a keyword of its own, a length takes its role from the verb.
const findImpliedRole = ({
  value,
  clause,
  prefix,
  suffix,
  lead,
  hasNextLength,
}) => {
  const isShallow = value.lengthMm <= MAX_COVER_MM;
  if (suffix[0]?.tags.row && !hasNextLength) {
    return 'row';
  }
  if (
    containsTag(clause, ['thin']) ||
    containsTag(suffix.slice(0, 2), ['eachWay'])
  ) {
    return 'spacing';
  }
  if (
    containsTag(clause, ['transplant', 'plant']) &&
    !containsTag(clause, ['harvest'])
  ) {
    return isShallow ? null : 'spacing';
  }
  if (isShallow && containsTag(prefix, ['sow'])) {
    return 'depth';
  }
  // "Depth (cm): 1", "Thin the seedlings, when large enough, to 15 cm"
  if (prefix.length > MAX_BARE_PREFIX_LENGTH || suffix[0]?.isValue) {
    return null;
  }
  return (
    findPrefixRole(lead) ??
    (containsTag(lead, ['transplant']) && !isShallow ? 'spacing' : null)
  );
};

const findRole = (context, suffixKeyword) => {
  // A row of headers above a row of values, each recognized as one line.
  const isMergedTable =
    context.suffix.length === 0 &&
    context.hasNextLength &&
    context.prefix.filter(item => hasTag(item, PREFIX_ROLES)).length > 1;
  if (isMergedTable || isOtherMeasurement(context)) {
    return null;
  }
  if (isCover(context)) {
    return 'depth';
  }
  const suffixRole = getRole(suffixKeyword, SUFFIX_ROLES);
  const prefixRole = findPrefixRole(context.prefix);
  // "on 2 ft plants" is a height, and "10 cm plants, 30 cm rows" a distance.
  if (suffixKeyword?.tags.noun && !context.hasRows) {
    return 'size';
  }
  if (suffixRole) {
    return suffixRole === 'spacing' && SPACING_SUBJECTS.includes(prefixRole)
      ? prefixRole
      : suffixRole;
  }
  return isCondition(context.prefix)
    ? null
    : (prefixRole ?? findImpliedRole(context));
};

/**
 * Lists the lengths of a sentence as `{value, role, clause, earlierItems}`. `role` is
 * the keyword that the length belongs to, or empty. A keyword serves one length.
 */
export const listLengthRoles = ({ items, clauses }) => {
  let unusedIndex = 0;
  return clauses.flatMap(clause =>
    clause.filter(isLength).map(value => {
      const index = items.indexOf(value);
      const startIndex = Math.max(items.indexOf(clause[0]), unusedIndex);
      const rest = clause.slice(clause.indexOf(value) + 1);
      const nextIndex = rest.findIndex(isLength);
      const context = {
        value,
        clause,
        lead: items.slice(unusedIndex, startIndex),
        prefix: items.slice(startIndex, index),
        suffix: nextIndex < 0 ? rest : rest.slice(0, nextIndex),
        hasNextLength: nextIndex >= 0,
        hasRows: containsTag(items, ['row']),
      };
      const suffixKeyword = findSuffixKeyword(context);
      unusedIndex = items.indexOf(suffixKeyword ?? value) + 1;
      return {
        value,
        role: findRole(context, suffixKeyword),
        clause,
        earlierItems: items.slice(0, index),
      };
    }),
  );
};
