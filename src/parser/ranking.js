/** Returns the first of the `candidates` with the highest `rank`; empty ones are skipped. */
export const pickBest = candidates =>
  candidates.reduce(
    (best, candidate) =>
      candidate && (!best || candidate.rank > best.rank) ? candidate : best,
    null,
  );

/** Multiplies the `weights` of the `traits` that hold. */
export const getWeight = (weights, traits) =>
  Object.keys(weights).reduce(
    (product, trait) => (traits[trait] ? product * weights[trait] : product),
    1,
  );
