export const createFakeCrashReporter = () => {
  const recordedErrors = [];

  return {
    recordError: error => {
      recordedErrors.push(error);
    },
    recordedErrors,
  };
};
