export const deleteOwnAccount = session =>
  session.request({ method: 'delete', url: '/account' });
