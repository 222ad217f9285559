import { formatPlanList, getSowingTitle } from '../planning/planText';
import { NOTICE_ID } from '../planning/reminderSchedule';
import { isInStock } from '../utils/packets';
import { joinDetails } from '../utils/text';

/** Returns the `{title, body}` of a reminder from `getReminderSchedule`. */
export const getReminderContent = ({ id, plans }, packetsById, t) => {
  if (id === NOTICE_ID) {
    return {
      title: t('reminders.noticeTitle'),
      body: t('reminders.noticeBody'),
    };
  }
  if (plans.length > 1) {
    const describePlan = ({ method, packetId }) =>
      t(`reminders.summaryItem.${method}`, {
        packet: packetsById[packetId].name,
      });
    return {
      title: t('reminders.summaryTitle', { planCount: plans.length }),
      body: formatPlanList(plans, describePlan, t),
    };
  }
  const [plan] = plans;
  const packet = packetsById[plan.packetId];
  return {
    title: getSowingTitle(plan, packet, t),
    body: joinDetails([
      t('reminders.plannedToday'),
      !isInStock(packet) && t('calendar.plan.notInStock'),
      plan.quantity,
      plan.note,
    ]),
  };
};
