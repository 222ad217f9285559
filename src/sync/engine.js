import { uploadsReset } from '../store/accountReducer';
import { selectUploadsByPacketId } from '../store/selectors';
import { createSynchronizer } from './synchronize';
import { createUploader } from './upload';

/** Runs sync and uploads for one API session. None of its functions rejects. */
export const createSyncEngine = context => {
  const { store, session, queryClient } = context;
  const synchronize = createSynchronizer(context);
  const uploader = createUploader(context);

  /** Resolves when the rows are synced. Photos follow in the background. */
  const sync = async ({ isManual = false } = {}) => {
    if (await synchronize({ isManual })) {
      uploader.uploadPending();
      queryClient.invalidateQueries({
        queryKey: ['photo'],
        predicate: query => query.state.data?.isFinal === false,
      });
    }
  };

  /** Also retries the failed uploads, and waits for every photo. */
  const syncEverything = async () => {
    if (await synchronize({ isManual: true })) {
      const packetIds = Object.keys(selectUploadsByPacketId(store.getState()));
      store.dispatch(uploadsReset({ packetIds }));
      await uploader.uploadNow();
    }
  };

  return {
    sync,
    syncEverything,
    uploadNow: uploader.uploadNow,
    cancelBackoff: uploader.cancelBackoff,
    end: () => {
      session.end();
      uploader.cancelBackoff();
      // The next session must not join this session's run.
      queryClient.removeQueries({ queryKey: ['sync'] });
    },
  };
};
