import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import AppText from '../../components/AppText';
import Banner from '../../components/Banner';
import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import Screen from '../../components/Screen';
import ScreenScrollView from '../../components/ScreenScrollView';
import StackHeader from '../../components/StackHeader';
import { selectAllPlans, selectPacketCount } from '../../store';
import ExportCard from './ExportCard';
import { useExport } from './useExport';

const ExportScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const packetCount = useSelector(selectPacketCount);
  const planCount = useSelector(state => selectAllPlans(state).length);
  const { task, hasFailed, shareExport } = useExport();

  return (
    <Screen>
      <StackHeader title={t('spreadsheet.exportTitle')} />
      {packetCount === 0 ? (
        <ScreenScrollView hasBottomInset>
          <EmptyState
            title={t('spreadsheet.exportEmptyTitle')}
            message={t('spreadsheet.exportEmptyMessage')}
          >
            <Button
              label={t('spreadsheet.openLibrary')}
              onPress={() => navigation.popTo('Tabs', { screen: 'Library' })}
            />
          </EmptyState>
        </ScreenScrollView>
      ) : (
        <ScreenScrollView hasBottomInset>
          {hasFailed && (
            <Banner tone="error" message={t('spreadsheet.exportFailed')} />
          )}
          <AppText color="textSecondary">
            {t('spreadsheet.exportMessage')}
          </AppText>
          <ExportCard
            kind="packets"
            icon="file-tray-full-outline"
            countText={t('common.packetCount', { count: packetCount })}
            task={task}
            onExport={shareExport}
          />
          <ExportCard
            kind="plans"
            icon="calendar-outline"
            countText={
              planCount === 0
                ? t('spreadsheet.noPlans')
                : t('spreadsheet.planCount', { count: planCount })
            }
            isEmpty={planCount === 0}
            task={task}
            onExport={shareExport}
          />
        </ScreenScrollView>
      )}
    </Screen>
  );
};

export default ExportScreen;
