import {
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useRef,
  useState,
} from 'react';
import { View } from 'react-native';
import { getFrameCrop } from '../../src/utils/photoCrop';
import { encodeImage } from '../browserFiles';
import { loadSamplePhotos } from '../samplePhotos';

const NO_WEBCAM_ERRORS = [
  'NotAllowedError',
  'NotFoundError',
  'NotSupportedError',
];

// Outlives the component, so that the photo after a front is that packet's back.
let sampleIndex = 0;

const openWebcam = async () => {
  try {
    return await navigator.mediaDevices.getUserMedia({
      video: { facingMode: 'environment', width: { ideal: 1920 } },
    });
  } catch (error) {
    if (NO_WEBCAM_ERRORS.includes(error.name)) {
      return null;
    }
    throw error;
  }
};

const loadCurrentSampleUri = async () => {
  const samples = await loadSamplePhotos();
  return samples[sampleIndex % samples.length].uri;
};

/** Shows the webcam. Without one, it shows the sample photos in turn. */
const CameraPreview = ({ ref, style, onReady, onError }) => {
  const videoRef = useRef(null);
  const [sampleUri, setSampleUri] = useState(null);
  const reportReady = useEffectEvent(() => onReady?.());
  const reportError = useEffectEvent(error => onError?.(error));

  useEffect(() => {
    const video = videoRef.current;
    video.onloadeddata = () => reportReady();
    const streamPromise = openWebcam()
      .then(async stream => {
        if (stream) {
          video.srcObject = stream;
        } else {
          setSampleUri(await loadCurrentSampleUri());
          reportReady();
        }
        return stream;
      })
      .catch(error => reportError(error));
    return () => {
      streamPromise.then(stream =>
        stream?.getTracks().forEach(track => track.stop()),
      );
    };
  }, []);

  useImperativeHandle(ref, () => ({
    takePhoto: async framing => {
      if (sampleUri) {
        sampleIndex += 1;
        setSampleUri(await loadCurrentSampleUri());
        return sampleUri;
      }
      const picture = await createImageBitmap(videoRef.current);
      const { originX, originY, width, height } = getFrameCrop(
        picture,
        framing,
      );
      const bitmap = await createImageBitmap(
        picture,
        originX,
        originY,
        width,
        height,
      );
      return URL.createObjectURL(
        await encodeImage(bitmap, { type: 'image/jpeg' }),
      );
    },
  }));

  return (
    <View style={style} aria-hidden>
      {sampleUri ? (
        <img src={sampleUri} alt="" style={styles.sample} />
      ) : (
        <video ref={videoRef} autoPlay muted playsInline style={styles.video} />
      )}
    </View>
  );
};

const styles = {
  video: {
    position: 'absolute',
    width: '100%',
    height: '100%',
    objectFit: 'cover',
  },
  sample: {
    position: 'absolute',
    top: '22%',
    left: '16%',
    width: '68%',
    height: '56%',
    objectFit: 'contain',
  },
};

export default CameraPreview;
