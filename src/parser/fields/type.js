const findSentenceType = sentences => {
  const activities = sentences
    .flatMap(({ items }) => items)
    .filter(item => item.tags.harvest);
  if (activities.length === 0) {
    return null;
  }
  return activities.every(item => item.tags.type === 'flower')
    ? 'flower'
    : 'vegetable';
};

/**
 * Extracts `type`: the catalogue's, else the printed one, else by whether the crop
 * flowers or is harvested. Any crop that is sold as green manure is 'other'.
 */
export const extractType = ({ name, crop, printedType }, sentences) => {
  if (!name) {
    return { type: null };
  }
  if (printedType === 'other') {
    return { type: printedType };
  }
  return {
    type: crop?.type ?? printedType ?? findSentenceType(sentences) ?? 'other',
  };
};
