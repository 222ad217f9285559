import { useTranslation } from 'react-i18next';
import ActionsSheet from '../../components/ActionsSheet';
import { useServices } from '../../context/ServicesProvider';
import { useToast } from '../../context/ToastProvider';

/** Takes, chooses or removes one photo; `onChange` gets its uri, or null. */
const PhotoSourceSheet = ({ isVisible, side, hasPhoto, onChange, onClose }) => {
  const { t } = useTranslation();
  const { photoPicker, permissions, crashReporter } = useServices();
  const showToast = useToast();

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

  const actions = [
    {
      icon: 'camera-outline',
      label: t('scan.takePhoto'),
      onPress: () => pickPhoto(takePhoto),
    },
    {
      icon: 'images-outline',
      label: t('scan.choosePhoto'),
      onPress: () => pickPhoto(photoPicker.choosePhoto),
    },
    hasPhoto && {
      icon: 'trash-outline',
      label: t('form.photos.remove'),
      isDestructive: true,
      onPress: () => onChange(null),
    },
  ].filter(Boolean);

  return (
    <ActionsSheet
      title={t(`scan.photo.${side}`)}
      actions={actions}
      isVisible={isVisible}
      onClose={onClose}
    />
  );
};

export default PhotoSourceSheet;
