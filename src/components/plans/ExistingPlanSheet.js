import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useToday } from '../../context/TodayProvider';
import { getLastPlanDate, isPlanned } from '../../planning/planDates';
import { getShiftUpdates } from '../../planning/succession';
import Button from '../Button';
import Sheet from '../Sheet';
import PlanForm from './PlanForm';
import PlanOverview from './PlanOverview';
import ScopeOptions from './ScopeOptions';
import { useOpenedPlan } from './useOpenedPlan';
import { usePlanActions } from './usePlanActions';
import { usePlanDateFormat } from './usePlanDateFormat';
import { getPlanFormValues, usePlanForm } from './usePlanForm';

const ExistingPlanSheet = ({ planId, isVisible, onClose, onHidden }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const { formatDayHeading } = usePlanDateFormat();
  const { editPlan, removePlans, setPlanStatus } = usePlanActions();
  const { plan, packet, laterPlans, isDeleted } = useOpenedPlan(
    planId,
    isVisible,
  );
  const form = usePlanForm(getPlanFormValues(plan), plan.date);
  const [pageName, setPageName] = useState('overview');
  const [move, setMove] = useState({ date: plan.date });
  const isOpen = isVisible && !isDeleted;

  // The buttons stay on screen while the sheet closes, and must act only once.
  const closeAfter = action => {
    if (isOpen) {
      action();
      onClose();
    }
  };
  const changeStatus = status => closeAfter(() => setPlanStatus(plan, status));
  const deletePlans = others =>
    closeAfter(() => removePlans([plan, ...others]));

  // Only edited fields are saved, so another device's edit of the rest stays.
  const saveForm = values => {
    const changes = Object.fromEntries(
      Object.keys(form.dirtyFields).map(field => [field, values[field]]),
    );
    if (changes.date && laterPlans.length > 0) {
      setMove(changes);
      setPageName('moveScope');
    } else if (Object.keys(changes).length > 0) {
      closeAfter(() => editPlan(plan, changes));
    } else {
      onClose();
    }
  };

  const openPacket = () =>
    closeAfter(() =>
      navigation.navigate('PacketDetail', { packetId: packet.id }),
    );

  const showOverview = () => setPageName('overview');
  const showForm = () => {
    form.reset(getPlanFormValues(plan));
    setPageName('form');
  };

  const pages = {
    overview: {
      title: formatDayHeading(plan.date),
      footer: isPlanned(plan) ? (
        <Button
          icon="checkmark"
          label={t('calendar.plan.markDone')}
          onPress={() => changeStatus('done')}
        />
      ) : (
        <Button
          variant="secondary"
          label={t('calendar.plan.reopen')}
          onPress={() => changeStatus('planned')}
        />
      ),
      children: (
        <PlanOverview
          plan={plan}
          packet={packet}
          laterPlanCount={laterPlans.length}
          onOpenPacket={openPacket}
          onEdit={showForm}
          onSkip={() => changeStatus('skipped')}
          onDelete={() =>
            laterPlans.length > 0 ? setPageName('deleteScope') : deletePlans([])
          }
        />
      ),
    },
    form: {
      title: t('calendar.plan.edit'),
      // Going back would hide typed text that the overview's actions then drop.
      onBack: form.hasTypedText ? undefined : showOverview,
      footer: (
        <Button
          label={t('calendar.form.save')}
          onPress={form.handleSubmit(saveForm)}
        />
      ),
      children: (
        <PlanForm
          control={form.control}
          planId={planId}
          onChange={form.changeValues}
        />
      ),
    },
    moveScope: {
      title: t('calendar.scope.title.move'),
      onBack: () => setPageName('form'),
      children: (
        <ScopeOptions
          laterPlans={laterPlans}
          isBeyondHorizon={getShiftUpdates(
            laterPlans,
            plan.date,
            move.date,
          ).some(({ changes }) => changes.date > getLastPlanDate(today))}
          onSelect={others => closeAfter(() => editPlan(plan, move, others))}
        />
      ),
    },
    deleteScope: {
      title: t('calendar.scope.title.delete'),
      onBack: showOverview,
      children: (
        <ScopeOptions
          laterPlans={laterPlans}
          isDestructive
          onSelect={deletePlans}
        />
      ),
    },
  };

  return (
    <Sheet
      isVisible={isOpen}
      isDirty={form.hasTypedText}
      onClose={onClose}
      onHidden={onHidden}
      {...pages[pageName]}
    />
  );
};

export default ExistingPlanSheet;
