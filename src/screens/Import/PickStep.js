import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import ScreenScrollView from '../../components/ScreenScrollView';
import { MAX_FILE_MEGABYTES, MAX_ROW_COUNT } from '../../spreadsheet';

const PickStep = ({ flow: { refusal, fileName, chooseFile } }) => {
  const { t } = useTranslation();

  const texts = refusal
    ? {
        title: t(`spreadsheet.refusalTitle.${refusal.code}`, {
          rowNumber: refusal.rowNumber,
        }),
        message: t(`spreadsheet.refusalMessage.${refusal.code}`, {
          megabytes: MAX_FILE_MEGABYTES,
          rowLimit: MAX_ROW_COUNT,
        }),
        action: t('spreadsheet.chooseAnotherFile'),
        caption: fileName,
      }
    : {
        title: t('spreadsheet.pickTitle'),
        message: t('spreadsheet.pickMessage'),
        action: t('spreadsheet.chooseFile'),
        caption: t('spreadsheet.pickFormats'),
      };

  return (
    <ScreenScrollView hasBottomInset>
      <EmptyState
        icon={refusal ? 'alert-circle-outline' : undefined}
        title={texts.title}
        message={texts.message}
      >
        <Button
          icon="document-text-outline"
          label={texts.action}
          onPress={chooseFile}
        />
        <AppText variant="caption" color="textSecondary" style={styles.caption}>
          {texts.caption}
        </AppText>
      </EmptyState>
    </ScreenScrollView>
  );
};

const styles = StyleSheet.create({
  caption: { textAlign: 'center' },
});

export default PickStep;
