import { useMemo, useState } from 'react';
import FirstSyncState from '../../components/FirstSyncState';
import Screen from '../../components/Screen';
import ScreenScrollView from '../../components/ScreenScrollView';
import SyncRefreshControl from '../../components/SyncRefreshControl';
import { useToday } from '../../context/TodayProvider';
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
  // A chosen month lapses when a new month begins.
  const [choice, setChoice] = useState(null);
  const yearMonth =
    choice?.chosenIn === currentYearMonth ? choice.yearMonth : currentYearMonth;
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

  const showMonth = chosenYearMonth =>
    setChoice({ yearMonth: chosenYearMonth, chosenIn: currentYearMonth });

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
      {!isCurrentMonth && <ReturnButton onPress={() => setChoice(null)} />}
    </Screen>
  );
};

export default ThisMonthScreen;
