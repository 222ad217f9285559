export const requestCode = (client, email, language) =>
  client.post('/auth/request', { email, language });

/** @returns {Promise<import('./generated').TokenPair>} */
export const verifyCode = (client, email, code) =>
  client.post('/auth/verify', { email, code });

/** @returns {Promise<import('./generated').TokenPair>} */
export const exchangeRefreshToken = (client, refreshToken) =>
  client.post('/auth/refresh', { refreshToken });

export const revokeRefreshToken = (client, refreshToken) =>
  client.post('/auth/logout', { refreshToken });
