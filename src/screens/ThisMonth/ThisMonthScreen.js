import { useMemo } from 'react';
import FirstSyncState from '../../components/FirstSyncState';
import Screen from '../../components/Screen';
import ScreenScrollView from '../../components/ScreenScrollView';
import SyncRefreshControl from '../../components/SyncRefreshControl';
import { useToday } from '../../context/TodayProvider';
import { useChosenPeriod } from '../../hooks/useChosenPeriod';
import { useSelectorWhileFocused } from '../../hooks/useSelectorWhileFocused';
import { buildSowingRows, isSowableInMonth } from '../../planning/monthSowings';
import { selectIsAwaitingFirstSync } from '../../store';
import { selectPacketsByName } from '../../store/librarySelectors';
import {
  addMonthsToYearMonth,
  getMonth,
  getYearMonth,
} from '../../utils/dates';
import EmptyMonth from './EmptyMonth';
import MonthHeader from './MonthHeader';
import ReturnButton from './ReturnButton';
import SowingList from './SowingList';

const ThisMonthScreen = () => {
  const currentYearMonth = getYearMonth(useToday());
  const packets = useSelectorWhileFocused(selectPacketsByName);
  const isAwaitingFirstSync = useSelectorWhileFocused(
    selectIsAwaitingFirstSync,
  );
  const [yearMonth, showMonth] = useChosenPeriod(currentYearMonth);
  const month = getMonth(yearMonth);
  const isCurrentMonth = yearMonth === currentYearMonth;

  const sowablePackets = useMemo(
    () => packets.filter(packet => isSowableInMonth(packet, month)),
    [packets, month],
  );
  const rows = useMemo(
    () => buildSowingRows(sowablePackets, month),
    [sowablePackets, month],
  );

  return (
    <Screen>
      <MonthHeader
        yearMonth={yearMonth}
        packetCount={sowablePackets.length}
        onChange={showMonth}
      />
      {rows.length > 0 ? (
        <SowingList rows={rows} yearMonth={yearMonth} />
      ) : (
        <ScreenScrollView refreshControl={<SyncRefreshControl />}>
          {isAwaitingFirstSync && packets.length === 0 ? (
            <FirstSyncState />
          ) : (
            <EmptyMonth
              packets={packets}
              month={month}
              isCurrentMonth={isCurrentMonth}
              onShiftMonth={monthOffset =>
                showMonth(addMonthsToYearMonth(yearMonth, monthOffset))
              }
            />
          )}
        </ScreenScrollView>
      )}
      {!isCurrentMonth && <ReturnButton onPress={() => showMonth(null)} />}
    </Screen>
  );
};

export default ThisMonthScreen;
