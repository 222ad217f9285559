import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { HEIGHT_PER_WIDTH } from '../../components/DrawnPacket';

const MAX_WIDTH_SHARE = 0.77;
// The notice and the shutter, with their gaps.
const CONTROLS_HEIGHT = 160;

/** Returns the sizes of the full-screen preview and of the frame at its centre. */
export const useFraming = () => {
  const { width, height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const maxFrameHeight = height - 2 * (CONTROLS_HEIGHT + insets.bottom);
  const frameWidth = Math.min(
    width * MAX_WIDTH_SHARE,
    maxFrameHeight / HEIGHT_PER_WIDTH,
  );
  return {
    previewSize: { width, height },
    frameSize: { width: frameWidth, height: frameWidth * HEIGHT_PER_WIDTH },
  };
};
