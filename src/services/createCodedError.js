export const createCodedError = (code, message) =>
  Object.assign(new Error(message), { code });
