/** @returns {Promise<import('./generated').SyncPage>} */
export const getSyncPage = (session, cursor) =>
  session.request({ url: '/sync', params: { since: cursor } });

/** @returns {Promise<import('./generated').ChangeBatchResult>} */
export const postChanges = (session, changes) =>
  session.request({ method: 'post', url: '/sync', data: { changes } });
