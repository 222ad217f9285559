import { useTranslation } from 'react-i18next';
import Banner from '../Banner';
import MenuRow from '../MenuRow';
import RowGroup from '../RowGroup';
import SheetScrollView from '../SheetScrollView';

/** Asks how much of a series a change covers; `onSelect` gets the later plans. */
const ScopeOptions = ({
  laterPlans,
  isDestructive = false,
  isBeyondHorizon = false,
  onSelect,
}) => {
  const { t } = useTranslation();
  return (
    <SheetScrollView>
      <RowGroup>
        <MenuRow
          icon="today-outline"
          label={t('calendar.scope.single')}
          isDestructive={isDestructive}
          onPress={() => onSelect([])}
        />
        {!isBeyondHorizon && (
          <MenuRow
            icon="repeat"
            label={t('calendar.scope.later')}
            value={t('calendar.sowingCount', { count: laterPlans.length + 1 })}
            isDestructive={isDestructive}
            onPress={() => onSelect(laterPlans)}
          />
        )}
      </RowGroup>
      {isBeyondHorizon && (
        <Banner message={t('calendar.scope.beyondHorizon')} />
      )}
    </SheetScrollView>
  );
};

export default ScopeOptions;
