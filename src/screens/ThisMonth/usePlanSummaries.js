import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { usePlanDateFormat } from '../../components/plans/usePlanDateFormat';
import { findWindowPlans } from '../../planning/monthSowings';
import { selectPlansByPacketId, selectSettings } from '../../store';

/** Returns an `{icon, text}` for what is sown and planned in a row's window. */
export const usePlanSummaries = (packet, method, yearMonth) => {
  const { t } = useTranslation();
  const { formatPlanDate } = usePlanDateFormat();
  const settings = useSelector(selectSettings);
  const plans = useSelector(state => selectPlansByPacketId(state, packet.id));
  const { sownPlan, plannedPlan } = findWindowPlans(packet, plans, {
    method,
    settings,
    yearMonth,
  });
  const getVariant = plan =>
    plan.method === method ? 'sameMethod' : plan.method;

  return [
    sownPlan && {
      icon: 'checkmark-circle',
      text: t(`thisMonth.sown.${getVariant(sownPlan)}`, {
        date: formatPlanDate(sownPlan.date),
      }),
    },
    plannedPlan && {
      icon: 'calendar-outline',
      text: t(`thisMonth.planned.${getVariant(plannedPlan)}`, {
        date: formatPlanDate(plannedPlan.date),
      }),
    },
  ].filter(Boolean);
};
