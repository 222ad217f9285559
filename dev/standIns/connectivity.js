const EVENT_TYPES = ['online', 'offline'];

export const connectivity = {
  subscribe: listener => {
    const reportState = () => listener(navigator.onLine);
    const timer = setTimeout(reportState);
    EVENT_TYPES.forEach(type => window.addEventListener(type, reportState));
    return () => {
      clearTimeout(timer);
      EVENT_TYPES.forEach(type =>
        window.removeEventListener(type, reportState),
      );
    };
  },
};
