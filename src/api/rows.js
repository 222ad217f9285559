const getRowPath = (type, id) =>
  type === 'settings' ? '/settings' : `/${type}s/${id}`;

/** Resolves to the stored packet, plan or settings. */
export const putRow = (session, type, id, row) =>
  session.request({ method: 'put', url: getRowPath(type, id), data: row });

export const deleteRow = (session, type, id) =>
  session.request({ method: 'delete', url: getRowPath(type, id) });
