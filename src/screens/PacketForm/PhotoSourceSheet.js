import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import MenuRow from '../../components/MenuRow';
import RowGroup from '../../components/RowGroup';
import Sheet from '../../components/Sheet';
import SheetScrollView from '../../components/SheetScrollView';
import { useServices } from '../../context/ServicesProvider';
import { useToast } from '../../context/ToastProvider';

/** Takes, chooses or removes one photo; `onChange` gets its uri, or null. */
const PhotoSourceSheet = ({ isVisible, side, hasPhoto, onChange, onClose }) => {
  const { t } = useTranslation();
  const { photoPicker, permissions, crashReporter } = useServices();
  const showToast = useToast();
  // iOS cannot present the picker while the sheet is still on screen.
  const chosenAction = useRef(null);

  const pickPhoto = async getPhotoUri => {
    try {
      const uri = await getPhotoUri();
      if (uri) {
        onChange(uri);
      }
    } catch (error) {
      crashReporter.recordError(error);
      showToast(t('scan.captureFailed'));
    }
  };

  const takePhoto = async () => {
    const status = await permissions.requestCamera();
    if (status === 'granted') {
      return photoPicker.takePhoto();
    }
    if (status === 'unavailable') {
      showToast(t('scan.noCameraTitle.unavailable'));
    } else {
      const onPress = () =>
        permissions
          .openSettings('application')
          .catch(crashReporter.recordError);
      showToast(t('scan.noCameraTitle.denied'), [
        { label: t('common.openSettings'), onPress },
      ]);
    }
    return null;
  };

  const closeWithAction = action => {
    chosenAction.current = action;
    onClose();
  };

  const runChosenAction = () => {
    chosenAction.current?.();
    chosenAction.current = null;
  };

  return (
    <Sheet
      isVisible={isVisible}
      title={t(`scan.photo.${side}`)}
      onClose={onClose}
      onHidden={runChosenAction}
    >
      <SheetScrollView>
        <RowGroup>
          <MenuRow
            icon="camera-outline"
            label={t('scan.takePhoto')}
            onPress={() => closeWithAction(() => pickPhoto(takePhoto))}
          />
          <MenuRow
            icon="images-outline"
            label={t('scan.choosePhoto')}
            onPress={() =>
              closeWithAction(() => pickPhoto(photoPicker.choosePhoto))
            }
          />
          {hasPhoto && (
            <MenuRow
              icon="trash-outline"
              label={t('form.photos.remove')}
              isDestructive
              onPress={() => closeWithAction(() => onChange(null))}
            />
          )}
        </RowGroup>
      </SheetScrollView>
    </Sheet>
  );
};

export default PhotoSourceSheet;
