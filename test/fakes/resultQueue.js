/** Results for successive calls; a queued Error makes its call reject. */
export const createResultQueue = getDefaultResult => {
  const results = [];

  return {
    enqueue: result => {
      results.push(result);
    },
    dequeue: async () => {
      const result = results.length > 0 ? results.shift() : getDefaultResult();
      if (result instanceof Error) {
        throw result;
      }
      return result;
    },
  };
};
