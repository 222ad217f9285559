import { jwtDecode } from 'jwt-decode';

/** Saves `tokenPair` in the keychain and returns it with its user id and expiry. */
export const storeTokens = async ({ tokenStorage, clock }, tokenPair) => {
  const { accessToken, refreshToken } = tokenPair;
  const { sub: userId, exp } = jwtDecode(accessToken);
  // A new token that looks expired means that the device's clock is ahead. Its
  // expiry is then left to the server's 401.
  const expiresAt = exp * 1000 > clock.now() ? exp * 1000 : null;
  const tokens = { userId, accessToken, refreshToken, expiresAt };
  await tokenStorage.save(tokens);
  return tokens;
};

export const isAccessTokenExpired = ({ expiresAt }, now) =>
  expiresAt !== null && expiresAt <= now;
