import { useMemo } from 'react';
import { useDispatch } from 'react-redux';

import { syncNow } from '../sync/thunks';

/** `syncNow()` resolves when the sync has ended. It never rejects. */
export const useSync = () => {
  const dispatch = useDispatch();
  return useMemo(() => ({ syncNow: () => dispatch(syncNow()) }), [dispatch]);
};
