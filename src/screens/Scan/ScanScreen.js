import { useIsFocused } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import CameraScreenLayout from '../../components/CameraScreenLayout';
import IconButton from '../../components/IconButton';
import { useServices } from '../../context/ServicesProvider';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { PACKET_SIDES } from '../../utils/packets';
import CameraUnavailable from './CameraUnavailable';
import PacketFrame from './PacketFrame';
import ScanControls from './ScanControls';
import ScanNotice from './ScanNotice';
import { useCameraStatus } from './useCameraStatus';
import { useFraming } from './useFraming';
import { usePacketScan } from './usePacketScan';

const ScanScreen = ({ navigation, route }) => {
  const { t } = useTranslation();
  const { camera, photoPicker, crashReporter } = useServices();
  const isFocused = useIsFocused();
  const framing = useFraming();
  const previewRef = useRef(null);
  const { cameraStatus, reportCameraError } = useCameraStatus();
  const { photoUris, setPhoto, readFields } = usePacketScan();
  const allowLeaving = useDiscardGuard(Boolean(photoUris.front));
  const [side, setSide] = useState('front');
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [isCameraReady, setIsCameraReady] = useState(false);
  // 'idle', 'capturing', 'captureFailed' or 'reading'
  const [activity, setActivity] = useState('idle');

  const photoUri = photoUris[side];
  const isReading = activity === 'reading';
  const hasCamera = cameraStatus === 'granted';
  const needsExplanation =
    !hasCamera && cameraStatus !== 'checking' && !photoUris.front;

  const addPhoto = async getPhotoUri => {
    setActivity('capturing');
    try {
      const uri = await getPhotoUri();
      if (uri) {
        setPhoto(side, uri);
        setSide(side === 'back' && !photoUris.front ? 'front' : 'back');
      }
      setActivity('idle');
    } catch (error) {
      crashReporter.recordError(error);
      setActivity('captureFailed');
    }
  };

  const choosePhoto = () => addPhoto(photoPicker.choosePhoto);

  const addManually = () => navigation.replace('PacketForm');

  const openReview = async () => {
    setSide('front');
    setActivity('reading');
    const fields = await readFields();
    if (navigation.isFocused()) {
      allowLeaving();
      navigation.replace('PacketForm', { scan: { fields, photoUris } });
    }
  };

  const viewfinder = (
    <>
      {hasCamera && isFocused && (
        <camera.Preview
          ref={previewRef}
          isTorchOn={isTorchOn && !photoUri}
          onReady={() => setIsCameraReady(true)}
          onError={reportCameraError}
          style={StyleSheet.absoluteFill}
        />
      )}
      <PacketFrame
        size={framing.frameSize}
        side={side}
        photoUri={photoUri}
        isReading={isReading}
      />
    </>
  );

  const torchButton = hasCamera && !photoUri && (
    <IconButton
      role="switch"
      aria-checked={isTorchOn}
      icon={isTorchOn ? 'flash' : 'flash-outline'}
      variant="camera"
      label={t('scan.torch')}
      onPress={() => setIsTorchOn(!isTorchOn)}
    />
  );

  return (
    <CameraScreenLayout
      background={!needsExplanation && viewfinder}
      sides={needsExplanation || isReading ? [] : PACKET_SIDES}
      side={side}
      onSideChange={setSide}
      action={torchButton}
    >
      {needsExplanation ? (
        <CameraUnavailable
          cameraStatus={cameraStatus}
          hasCaptureFailed={activity === 'captureFailed'}
          onChoosePhoto={choosePhoto}
          onAddManually={addManually}
        />
      ) : (
        <View>
          <ScanNotice
            side={side}
            activity={activity}
            hasCamera={hasCamera || cameraStatus === 'checking'}
            hasPhoto={Boolean(photoUri)}
            savedTitle={photoUris.front ? null : route.params?.savedTitle}
          />
          <ScanControls
            hasCamera={hasCamera}
            hasPhoto={Boolean(photoUri)}
            hasFrontPhoto={Boolean(photoUris.front)}
            canCapture={isCameraReady && activity !== 'capturing'}
            isReading={isReading}
            onCapture={() =>
              addPhoto(() => previewRef.current.takePhoto(framing))
            }
            onChoosePhoto={choosePhoto}
            onRetake={() => setPhoto(side, null)}
            onRead={openReview}
            onAddManually={addManually}
          />
        </View>
      )}
    </CameraScreenLayout>
  );
};

export default ScanScreen;
