import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import Icon from '../../components/Icon';
import { isRowProblem } from '../../spreadsheet';
import { SPACING } from '../../theme';
import { joinDetails } from '../../utils/text';

const MAX_VALUE_LENGTH = 200;

const ProblemRow = ({ problem, hasSeveralSheets }) => {
  const { t } = useTranslation();
  const { code, sheetName, rowNumber, columnName, value } = problem;
  const isLeftOut = isRowProblem(problem);

  return (
    <Card accessible style={styles.card}>
      <Icon
        name={isLeftOut ? 'remove-circle-outline' : 'warning-outline'}
        size={20}
        color={isLeftOut ? 'error' : 'warning'}
      />
      <View style={styles.body}>
        <AppText variant="label" color="textSecondary">
          {joinDetails([
            hasSeveralSheets && sheetName,
            t('spreadsheet.rowLabel', { rowNumber }),
            columnName,
          ])}
        </AppText>
        <AppText variant="rowTitle" numberOfLines={3}>
          {value.slice(0, MAX_VALUE_LENGTH)}
        </AppText>
        <AppText variant="caption" color="textSecondary">
          {t(`spreadsheet.problem.${code}`)}
        </AppText>
      </View>
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { flexDirection: 'row', marginBottom: SPACING.gap },
  body: { flex: 1, gap: SPACING.tiny },
});

export default memo(ProblemRow);
