import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { useToday } from '../../context/TodayProvider';
import { getPlanState, isPlanned } from '../../planning/planDates';
import { selectIsChangeRejected } from '../../store';
import { isInStock } from '../../utils/packets';

const TONE_BY_STATE = {
  overdue: 'error',
  due: 'vegetable',
  done: 'herb',
  skipped: 'neutral',
};

/** Returns the `{label, tone}` of each badge that `plan` shows. */
export const usePlanBadges = (plan, packet) => {
  const { t } = useTranslation();
  const planState = getPlanState(plan, useToday());
  const isRejected = useSelector(state =>
    selectIsChangeRejected(state, 'plan', plan.id),
  );
  return [
    planState !== 'planned' && {
      label: t(`calendar.plan.state.${planState}`),
      tone: TONE_BY_STATE[planState],
    },
    isPlanned(plan) &&
      !isInStock(packet) && {
        label: t('calendar.plan.notInStock'),
        tone: 'warning',
      },
    isRejected && { label: t('calendar.plan.notSynced'), tone: 'error' },
  ].filter(Boolean);
};
