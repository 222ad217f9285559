export const createFakeConnectivity = ({ isOnline = false } = {}) => {
  const listeners = new Set();
  let isCurrentlyOnline = isOnline;

  return {
    subscribe: listener => {
      listeners.add(listener);
      // Like NetInfo, the first report arrives after subscribe() has returned.
      Promise.resolve().then(() => {
        if (listeners.has(listener)) {
          listener(isCurrentlyOnline);
        }
      });
      return () => {
        listeners.delete(listener);
      };
    },
    setOnline: nextIsOnline => {
      isCurrentlyOnline = nextIsOnline;
      listeners.forEach(listener => listener(nextIsOnline));
    },
  };
};
