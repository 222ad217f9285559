import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import Card from '../../components/Card';
import Icon from '../../components/Icon';
import ProgressBar from '../../components/ProgressBar';
import { createStylesHook, RADIUS, SPACING } from '../../theme';

const ExportCard = ({ kind, icon, countText, isEmpty, task, onExport }) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const actionLabel = t(`spreadsheet.exportAction.${kind}`);
  const isRunning = task?.name === kind;

  return (
    <Card>
      <View style={styles.heading}>
        <View style={styles.iconTile}>
          <Icon name={icon} size={26} color="primary" />
        </View>
        <View style={styles.titles}>
          <AppText role="heading" variant="section" maxFontSizeMultiplier={1.5}>
            {t(`spreadsheet.exportName.${kind}`)}
          </AppText>
          <AppText variant="label" color="textSecondary">
            {countText}
          </AppText>
        </View>
      </View>
      <AppText color="textSecondary">
        {t(`spreadsheet.exportDescription.${kind}`)}
      </AppText>
      <Button
        icon="share-outline"
        variant={kind === 'packets' ? 'primary' : 'secondary'}
        label={actionLabel}
        isLoading={isRunning}
        isDisabled={isEmpty}
        onPress={() => onExport(kind)}
      />
      {isRunning && task.fraction > 0 && task.fraction < 1 && (
        <ProgressBar label={actionLabel} fraction={task.fraction} />
      )}
    </Card>
  );
};

const useStyles = createStylesHook(colors =>
  StyleSheet.create({
    heading: { flexDirection: 'row', alignItems: 'center', gap: SPACING.gap },
    iconTile: {
      width: 52,
      height: 52,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: RADIUS.control,
      backgroundColor: colors.tintStrong,
    },
    titles: { flex: 1 },
  }),
);

export default ExportCard;
