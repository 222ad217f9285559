import {
  createContext,
  useCallback,
  useContext,
  useEffect,
  useId,
  useMemo,
  useState,
} from 'react';

const ModalQueueContext = createContext(null);

export const ModalQueueProvider = ({ children }) => {
  const [ids, setIds] = useState([]);
  const queue = useMemo(() => ({ ids, setIds }), [ids]);
  return <ModalQueueContext value={queue}>{children}</ModalQueueContext>;
};

/**
 * Joins the queue of modals when `isRequested`, and stays in it until
 * `leaveQueue` is called or the component unmounts.
 */
export const useModalQueue = isRequested => {
  const { ids, setIds } = useContext(ModalQueueContext);
  const id = useId();

  const leaveQueue = useCallback(
    () =>
      setIds(queued =>
        queued.includes(id) ? queued.filter(other => other !== id) : queued,
      ),
    [id, setIds],
  );

  useEffect(() => {
    if (isRequested) {
      setIds(queued => (queued.includes(id) ? queued : [...queued, id]));
    }
  }, [id, isRequested, setIds]);

  useEffect(() => leaveQueue, [leaveQueue]);

  return { isQueued: ids.includes(id), isFirst: ids[0] === id, leaveQueue };
};
