import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import Banner from '../../components/Banner';
import Button from '../../components/Button';
import Card from '../../components/Card';
import EmptyState from '../../components/EmptyState';
import { useServices } from '../../context/ServicesProvider';
import { RADIUS } from '../../theme';

/** `cameraStatus` is 'denied' or 'unavailable'. */
const CameraUnavailable = ({
  cameraStatus,
  hasCaptureFailed,
  onChoosePhoto,
  onAddManually,
}) => {
  const { t } = useTranslation();
  const { permissions, crashReporter } = useServices();
  const isDenied = cameraStatus === 'denied';

  const openSettings = () =>
    permissions.openSettings('application').catch(crashReporter.recordError);

  return (
    <ScrollView
      style={styles.scrollView}
      contentContainerStyle={styles.content}
    >
      <Card>
        <EmptyState
          icon="camera-outline"
          title={t(`scan.noCameraTitle.${cameraStatus}`)}
          message={t(`scan.noCameraMessage.${cameraStatus}`)}
        >
          {hasCaptureFailed && (
            <Banner tone="error" message={t('scan.captureFailed')} />
          )}
          {isDenied && (
            <Button label={t('common.openSettings')} onPress={openSettings} />
          )}
          <Button
            variant={isDenied ? 'secondary' : 'primary'}
            label={t('scan.choosePhoto')}
            onPress={onChoosePhoto}
          />
          <Button
            variant="text"
            label={t('scan.addManually')}
            onPress={onAddManually}
          />
        </EmptyState>
      </Card>
    </ScrollView>
  );
};

const styles = StyleSheet.create({
  scrollView: { borderRadius: RADIUS.card },
  content: { flexGrow: 1, justifyContent: 'center' },
});

export default CameraUnavailable;
