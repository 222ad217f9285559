import { ApiError } from './errors';

// The photo service resolves to the HTTP status, also for a refusal.
const transferPhoto = (session, urlConfig, transfer) =>
  session.authorize(async accessToken => {
    const url = session.getUrl(urlConfig);
    const status = await transfer({ url, accessToken });
    if (status < 200 || status >= 300) {
      const message = `The photo transfer failed with status ${status}.`;
      throw new ApiError('response', message, { status });
    }
  });

export const putPhoto = (session, photoFiles, { photoKey, fileName }) =>
  transferPhoto(session, { url: `/media/${photoKey}` }, request =>
    photoFiles.uploadPhoto(fileName, request),
  );

export const getPhoto = (session, photoFiles, { photoKey, fileName, size }) =>
  transferPhoto(
    session,
    { url: `/media/${photoKey}`, params: size === 'full' ? {} : { size } },
    request => photoFiles.downloadPhoto(fileName, request),
  );
