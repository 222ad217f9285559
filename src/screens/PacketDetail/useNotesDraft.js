import { useEffect, useMemo } from 'react';
import { AppState } from 'react-native';
import { useStore } from 'react-redux';
import { selectPacketById, updatePacket } from '../../store';

const SAVE_DELAY_MS = 700;

const createNotesDraft = (store, packetId) => {
  let unsavedText = null;
  let timer;

  // The text of a deleted packet stays unsaved, so that it can be restored.
  const save = () => {
    clearTimeout(timer);
    if (unsavedText !== null && selectPacketById(store.getState(), packetId)) {
      const notes = unsavedText || null;
      unsavedText = null;
      store.dispatch(updatePacket(packetId, { notes }));
    }
  };

  return {
    save,
    getUnsavedText: () => unsavedText,
    setText: text => {
      unsavedText = text;
      clearTimeout(timer);
      timer = setTimeout(save, SAVE_DELAY_MS);
    },
  };
};

/**
 * Returns the draft of a packet's notes, which never causes a render. It saves
 * after a pause in typing, when the app leaves the foreground and on unmount.
 */
export const useNotesDraft = packetId => {
  const store = useStore();
  const draft = useMemo(
    () => createNotesDraft(store, packetId),
    [store, packetId],
  );

  useEffect(() => {
    const subscription = AppState.addEventListener('change', draft.save);
    return () => {
      subscription.remove();
      draft.save();
    };
  }, [draft]);

  return draft;
};
