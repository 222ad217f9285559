/** A sync that the grower asked for. It never rejects. */
export const syncNow =
  () =>
  (_dispatch, _getState, { connection }) =>
    connection.getEngine().sync({ isManual: true });
