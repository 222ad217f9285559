import { useTranslation } from 'react-i18next';
import { useDispatch, useStore } from 'react-redux';
import { useToast } from '../../context/ToastProvider';
import { usePacketActions } from '../../hooks/usePacketActions';
import { getShiftUpdates } from '../../planning/succession';
import { requestNotificationsOnce } from '../../reminders/notificationThunks';
import { useNotificationStatus } from '../../reminders/useNotificationStatus';
import {
  createPlans,
  deletePlans,
  selectPacketById,
  updatePlans,
} from '../../store';
import { isInStock } from '../../utils/packets';
import { usePlanDateFormat } from './usePlanDateFormat';

const getRevertingUpdate = (plan, changes) => ({
  id: plan.id,
  changes: Object.fromEntries(
    Object.keys(changes).map(field => [field, plan[field]]),
  ),
});

/** Returns the changes a grower can make to plans; each offers Undo. */
export const usePlanActions = () => {
  const { t } = useTranslation();
  const store = useStore();
  const dispatch = useDispatch();
  const showToast = useToast();
  const { formatPlanDate } = usePlanDateFormat();
  const { markUsedUp } = usePacketActions();
  const { enableNotifications } = useNotificationStatus();

  const getUndoAction = undoingAction => ({
    label: t('common.undo'),
    onPress: () => dispatch(undoingAction),
  });

  const addPlans = async fieldsList => {
    const ids = dispatch(
      createPlans(fieldsList.map(fields => ({ ...fields, status: 'planned' }))),
    );
    const undoAction = getUndoAction(deletePlans(ids));
    const date = formatPlanDate(fieldsList[0].date);
    showToast(t('calendar.toast.created', { count: ids.length, date }), [
      undoAction,
    ]);
    if (!(await dispatch(requestNotificationsOnce()))) {
      showToast(t('reminders.savedWhileOff'), [
        { label: t('reminders.turnOn'), onPress: enableNotifications },
        undoAction,
      ]);
    }
  };

  const setPlanStatus = (plan, status) => {
    dispatch(updatePlans([{ id: plan.id, changes: { status } }]));
    const actions = [
      getUndoAction(updatePlans([getRevertingUpdate(plan, { status })])),
    ];
    const packet = selectPacketById(store.getState(), plan.packetId);
    if (status === 'done' && isInStock(packet)) {
      actions.unshift({
        label: t('calendar.toast.markUsedUp'),
        onPress: () => markUsedUp(packet),
      });
    }
    showToast(t(`calendar.toast.status.${status}`), actions);
  };

  /** Applies `changes` to `plan`, and moves `laterPlans` as far as it moves. */
  const editPlan = (plan, changes, laterPlans = []) => {
    const plans = [plan, ...laterPlans];
    const updates = [
      { id: plan.id, changes },
      ...getShiftUpdates(laterPlans, plan.date, changes.date ?? plan.date),
    ];
    dispatch(updatePlans(updates));
    const revertingUpdates = updates.map((update, index) =>
      getRevertingUpdate(plans[index], update.changes),
    );
    const message = changes.date
      ? t('calendar.toast.moved', {
          count: plans.length,
          date: formatPlanDate(changes.date),
        })
      : t('calendar.toast.edited');
    showToast(message, [getUndoAction(updatePlans(revertingUpdates))]);
  };

  // A deletion is final on the server, so Undo creates the plans under new ids.
  const removePlans = plans => {
    dispatch(deletePlans(plans.map(({ id }) => id)));
    showToast(t('calendar.toast.deleted', { count: plans.length }), [
      getUndoAction(createPlans(plans)),
    ]);
  };

  return { addPlans, editPlan, removePlans, setPlanStatus };
};
