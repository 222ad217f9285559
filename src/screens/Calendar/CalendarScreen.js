import { useEffect, useEffectEvent, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import IconButton from '../../components/IconButton';
import LoadingState from '../../components/LoadingState';
import Screen from '../../components/Screen';
import SegmentedControl from '../../components/SegmentedControl';
import TabHeader from '../../components/TabHeader';
import { useFormatters } from '../../context/FormattersProvider';
import { useToday } from '../../context/TodayProvider';
import { useChosenPeriod } from '../../hooks/useChosenPeriod';
import { useSelectorWhileFocused } from '../../hooks/useSelectorWhileFocused';
import { countSowings, getPlansInPeriod } from '../../planning/calendarRows';
import { getEarlierDate, getLastPlanDate } from '../../planning/planDates';
import {
  selectAllPlans,
  selectIsAwaitingFirstSync,
  selectPacketCount,
  selectSyncStatus,
} from '../../store';
import { getMonth, getYear, getYearMonth } from '../../utils/dates';
import MonthView from './MonthView';
import SeasonView from './SeasonView';
import { useSharePlans } from './useSharePlans';

const VIEWS = ['month', 'season'];

const selectIsLoading = state =>
  selectPacketCount(state) === 0 &&
  selectIsAwaitingFirstSync(state) &&
  selectSyncStatus(state).isSyncing;

/** The optional `date` parameter shows the month of that date. */
const CalendarScreen = ({ route: { params } }) => {
  const { t } = useTranslation();
  const { formatMonth } = useFormatters();
  const today = useToday();
  const sharePlans = useSharePlans();
  const plans = useSelectorWhileFocused(selectAllPlans);
  const isLoading = useSelectorWhileFocused(selectIsLoading);
  const [view, setView] = useState('month');
  const [yearMonth, setChosenYearMonth] = useChosenPeriod(getYearMonth(today));
  const [year, setChosenYear] = useChosenPeriod(getYear(today));
  const isMonthView = view === 'month';

  const showDate = useEffectEvent(date => {
    setView('month');
    setChosenYearMonth(getYearMonth(date));
  });

  useEffect(() => {
    if (params?.date) {
      showDate(params.date);
    }
  }, [params]);

  const dateRange = useMemo(
    () => ({
      firstDate: plans.map(({ date }) => date).reduce(getEarlierDate, today),
      lastDate: getLastPlanDate(today),
    }),
    [plans, today],
  );
  const count = countSowings(
    getPlansInPeriod(plans, isMonthView ? yearMonth : String(year)),
  );
  const sowings =
    count > 0 ? t('calendar.sowingCount', { count }) : t('calendar.noSowings');
  const month = formatMonth(getMonth(yearMonth));
  const subtitle = isMonthView
    ? t('calendar.sowingsInMonth', { sowings, month })
    : t('calendar.sowingsInYear', { sowings, year });

  return (
    <Screen>
      <TabHeader
        title={t('common.tab.Calendar')}
        subtitle={isLoading ? t('calendar.loading') : subtitle}
        actions={
          plans.length > 0 && (
            <IconButton
              icon="share-outline"
              label={t('calendar.share.action')}
              onPress={sharePlans}
            />
          )
        }
      >
        <SegmentedControl
          variant="header"
          label={t('calendar.view.label')}
          options={VIEWS.map(value => ({
            value,
            label: t(`calendar.view.${value}`),
          }))}
          value={view}
          onChange={setView}
        />
      </TabHeader>
      {isLoading && <LoadingState message={t('calendar.loading')} />}
      {!isLoading && isMonthView && (
        <MonthView
          key={params?.date}
          yearMonth={yearMonth}
          dateRange={dateRange}
          onChange={setChosenYearMonth}
        />
      )}
      {!isLoading && !isMonthView && (
        <SeasonView
          year={year}
          dateRange={dateRange}
          onChange={setChosenYear}
        />
      )}
    </Screen>
  );
};

export default CalendarScreen;
