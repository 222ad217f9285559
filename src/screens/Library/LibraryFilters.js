import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import Chip from '../../components/Chip';
import SwitchRow from '../../components/SwitchRow';
import { setPreferences } from '../../store';
import { selectShowsUsedUp } from '../../store/librarySelectors';
import { SPACING } from '../../theme';
import { PACKET_TYPES } from '../../utils/packets';

const LibraryFilters = ({ type, onTypeChange }) => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const showsUsedUp = useSelector(selectShowsUsedUp);
  return (
    <View style={styles.filters}>
      <ScrollView
        horizontal
        role="radiogroup"
        aria-label={t('common.field.type')}
        keyboardShouldPersistTaps="handled"
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.chips}
      >
        {[null, ...PACKET_TYPES].map(option => (
          <Chip
            key={option}
            label={option ? t(`common.type.${option}`) : t('library.allTypes')}
            isSelected={option === type}
            onPress={() => onTypeChange(option)}
          />
        ))}
      </ScrollView>
      <View style={styles.toggle}>
        <SwitchRow
          label={t('library.showUsedUp')}
          value={showsUsedUp}
          onValueChange={libraryShowsUsedUp =>
            dispatch(setPreferences({ libraryShowsUsedUp }))
          }
        />
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  filters: { paddingTop: SPACING.gap },
  chips: { gap: 6, paddingHorizontal: SPACING.screen },
  toggle: { paddingHorizontal: SPACING.screen },
});

export default memo(LibraryFilters);
