import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import RecyclingList from '../../components/RecyclingList';
import SectionHeader from '../../components/SectionHeader';
import { SPACING } from '../../theme';
import SuggestionRow from './SuggestionRow';

const GROUPS = ['suggested', 'planned', 'noWindow'];

const getGroup = ({ existingPlan, hasWindow }) => {
  if (existingPlan) {
    return 'planned';
  }
  return hasWindow ? 'suggested' : 'noWindow';
};

const buildRows = entries =>
  GROUPS.flatMap(group => {
    const members = entries.filter(entry => getGroup(entry) === group);
    return members.length > 0 ? [{ group, members }].concat(members) : [];
  });

const SuggestionList = ({ entries, onChange, onAdjust }) => {
  const { t } = useTranslation();

  const renderHeading = ({ group, members }) => {
    const isSelected = !members.every(entry => entry.isSelected);
    const packetIds = members.map(({ packet }) => packet.id);
    return (
      <View style={styles.heading}>
        <SectionHeader
          title={t(`calendar.season.group.${group}`)}
          style={styles.title}
        />
        {group !== 'noWindow' && (
          <Button
            variant="text"
            isCompact
            label={
              isSelected
                ? t('calendar.season.selectAll')
                : t('calendar.season.selectNone')
            }
            onPress={() => onChange(packetIds, { isSelected })}
          />
        )}
      </View>
    );
  };

  const renderEntry = entry => (
    <View style={styles.entry}>
      <SuggestionRow {...entry} onChange={onChange} onAdjust={onAdjust} />
    </View>
  );

  return (
    <RecyclingList
      data={buildRows(entries)}
      keyExtractor={row => row.group ?? row.packet.id}
      getItemType={row => (row.group ? 'heading' : 'entry')}
      renderItem={({ item }) =>
        item.group ? renderHeading(item) : renderEntry(item)
      }
      ListHeaderComponent={
        <AppText color="textSecondary">
          {t('calendar.season.introduction')}
        </AppText>
      }
      contentContainerStyle={styles.content}
    />
  );
};

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.screen, paddingVertical: SPACING.card },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    marginRight: -SPACING.gap,
    paddingVertical: SPACING.tiny,
  },
  title: { flexGrow: 1, paddingTop: 0 },
  entry: { paddingBottom: 10 },
});

export default SuggestionList;
