import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import PlanRow from '../../components/plans/PlanRow';
import SectionHeader from '../../components/SectionHeader';

const COLLAPSED_PLAN_COUNT = 3;

/** The first few `plans`, with a button for the rest. */
const PlanSection = ({ title, plans, emptyMessage }) => {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const shownPlans = isExpanded ? plans : plans.slice(0, COLLAPSED_PLAN_COUNT);
  return (
    <>
      <SectionHeader title={title} />
      {plans.length === 0 && (
        <AppText color="textSecondary">{emptyMessage}</AppText>
      )}
      {shownPlans.map(({ id }) => (
        <PlanRow key={id} planId={id} />
      ))}
      {shownPlans.length < plans.length && (
        <Button
          label={t('detail.showAll', { total: plans.length })}
          variant="text"
          onPress={() => setIsExpanded(true)}
        />
      )}
    </>
  );
};

export default PlanSection;
