import { useCallback, useMemo, useState } from 'react';
import { useSelector } from 'react-redux';
import { useToday } from '../../context/TodayProvider';
import { getLaterDate } from '../../planning/planDates';
import { suggestSeason } from '../../planning/seasonSuggestions';
import { selectAllPlans, selectSettings } from '../../store';
import { selectPacketsByName } from '../../store/librarySelectors';
import { isInStock } from '../../utils/packets';
import { compareStrings } from '../../utils/text';

/**
 * Returns the season's suggestions in date order, with the grower's changes
 * applied. `changeEntries(packetIds, changes)` sets `isSelected`, `date` or
 * `method`; an entry keeps its position.
 */
export const useSeasonDraft = () => {
  const today = useToday();
  const packets = useSelector(selectPacketsByName);
  const plans = useSelector(selectAllPlans);
  const settings = useSelector(selectSettings);
  const [changesById, setChangesById] = useState({});

  const suggestions = useMemo(
    () =>
      suggestSeason(packets.filter(isInStock), plans, { settings, today }).sort(
        (first, second) => compareStrings(first.date, second.date),
      ),
    [packets, plans, settings, today],
  );

  const entries = useMemo(
    () =>
      suggestions.map(suggestion => {
        const changes = changesById[suggestion.packet.id];
        if (!changes) {
          return suggestion;
        }
        // A date chosen before midnight may have passed.
        const date = getLaterDate(changes.date ?? suggestion.date, today);
        return { ...suggestion, ...changes, date };
      }),
    [changesById, suggestions, today],
  );

  const changeEntries = useCallback(
    (packetIds, changes) =>
      setChangesById(current => {
        const next = { ...current };
        packetIds.forEach(id => (next[id] = { ...current[id], ...changes }));
        return next;
      }),
    [],
  );

  const isDirty = Object.keys(changesById).length > 0;
  return { entries, isDirty, changeEntries };
};
