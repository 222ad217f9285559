import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import EmptyState from '../../components/EmptyState';
import ProgressBar from '../../components/ProgressBar';
import ScreenScrollView from '../../components/ScreenScrollView';
import { SPACING, useColors } from '../../theme';

const TaskProgress = ({ task, fileName }) => {
  const { t } = useTranslation();
  const colors = useColors();
  const title = t(`spreadsheet.task.${task.name}`);
  const percent = Math.round(task.fraction * 100);

  // The spinner is native, so it also turns while a workbook is being parsed.
  return (
    <ScreenScrollView hasBottomInset>
      <EmptyState title={title} message={fileName}>
        <ProgressBar label={title} fraction={task.fraction} />
        <View style={styles.status}>
          <ActivityIndicator aria-hidden color={colors.accent} />
          <AppText variant="label" color="textSecondary">
            {t('spreadsheet.percent', { percent })}
          </AppText>
        </View>
      </EmptyState>
    </ScreenScrollView>
  );
};

const styles = StyleSheet.create({
  status: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.small,
  },
});

export default TaskProgress;
