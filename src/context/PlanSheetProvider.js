import { createContext, useContext, useEffect, useMemo, useState } from 'react';
import { useSelector, useStore } from 'react-redux';
import { selectPlanById, selectSessionStatus } from '../store';

const PlanSheetContext = createContext(null);

// Modals cannot overlap, so a request waits until the one before it is hidden.
// The key of a request absorbs a double tap.
const enqueueRequest = (queue, options) => {
  const key = JSON.stringify(options);
  const [current] = queue;
  if (current?.isVisible && current.key === key) {
    return queue;
  }
  return [...queue.slice(0, 1), { key, options, isVisible: true }];
};

const canOpen = (state, { planId }) => !planId || selectPlanById(state, planId);

// The sheets load the form libraries, which would slow the app's start.
const getPlanSheet = ({ planId }) =>
  planId
    ? require('../components/plans/ExistingPlanSheet').default
    : require('../components/plans/NewPlanSheet').default;

export const PlanSheetProvider = ({ children }) => {
  const store = useStore();
  const isSignedIn = useSelector(selectSessionStatus) === 'signedIn';
  const [queue, setQueue] = useState([]);
  const [hiddenCount, setHiddenCount] = useState(0);
  const [request] = queue;

  const planSheet = useMemo(() => {
    const open = options => {
      if (canOpen(store.getState(), options)) {
        setQueue(current => enqueueRequest(current, options));
      }
    };
    return {
      openNewPlan: (defaults = {}) => open({ defaults }),
      openPlan: planId => open({ planId }),
    };
  }, [store]);

  useEffect(() => {
    if (!isSignedIn) {
      setQueue([]);
    }
  }, [isSignedIn]);

  const closeSheet = () =>
    setQueue(([current, ...rest]) =>
      current ? [{ ...current, isVisible: false }, ...rest] : [],
    );

  const handleHidden = () => {
    setQueue(current =>
      current
        .slice(1)
        .filter(({ options }) => canOpen(store.getState(), options)),
    );
    setHiddenCount(count => count + 1);
  };

  const PlanSheet = request && getPlanSheet(request.options);
  return (
    <PlanSheetContext value={planSheet}>
      {children}
      {isSignedIn && request && (
        <PlanSheet
          key={hiddenCount}
          {...request.options}
          isVisible={request.isVisible}
          onClose={closeSheet}
          onHidden={handleHidden}
        />
      )}
    </PlanSheetContext>
  );
};

/**
 * Returns `openPlan(planId)` and `openNewPlan({packetId, method, date, month})`.
 * Every option may be absent; `month` (`YYYY-MM`) guides the suggested date.
 */
export const usePlanSheet = () => useContext(PlanSheetContext);
