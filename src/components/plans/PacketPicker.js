import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { selectPacketCount } from '../../store';
import { selectPickerPackets } from '../../store/planningSelectors';
import { SPACING } from '../../theme';
import AppText from '../AppText';
import RecyclingList from '../RecyclingList';
import SearchField from '../SearchField';
import PacketOption from './PacketOption';

const LIST_HEIGHT = 520;

/** A searchable list of packets, with those in season on `date` first. */
const PacketPicker = ({ date, onSelect }) => {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const hasPackets = useSelector(selectPacketCount) > 0;
  const packets = useSelector(state => selectPickerPackets(state, date, query));

  return (
    <View style={styles.picker}>
      <View style={styles.search}>
        <SearchField
          label={t('calendar.picker.search')}
          value={query}
          onChangeText={setQuery}
        />
      </View>
      {packets.length === 0 ? (
        <AppText color="textSecondary" style={styles.empty}>
          {hasPackets
            ? t('calendar.picker.noResults')
            : t('calendar.noStockMessage')}
        </AppText>
      ) : (
        <RecyclingList
          data={packets}
          keyExtractor={packet => packet.id}
          renderItem={({ item }) => (
            <PacketOption packet={item} date={date} onSelect={onSelect} />
          )}
          keyboardShouldPersistTaps="handled"
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  picker: { height: LIST_HEIGHT, flexShrink: 1 },
  search: { paddingHorizontal: SPACING.screen, paddingVertical: SPACING.tiny },
  empty: { padding: SPACING.screen * 2, textAlign: 'center' },
});

export default PacketPicker;
