import { useEffect, useEffectEvent, useRef } from 'react';
import Modal from 'react-native-modal';
import { useModalQueue } from '../context/ModalQueueProvider';
import { useColors } from '../theme';

/**
 * The modal under sheets and dialogs. iOS cannot present one modal over another,
 * so it waits for those that were requested earlier: a pressed reminder can
 * open its plan at any moment.
 */
const AppModal = ({ isVisible, durationMs, onHidden, ...modalProps }) => {
  const colors = useColors();
  const { isQueued, isFirst, leaveQueue } = useModalQueue(isVisible);
  const isOnScreen = useRef(false);

  const handleHidden = () => {
    isOnScreen.current = false;
    leaveQueue();
    onHidden();
  };
  const cancelRequest = useEffectEvent(handleHidden);

  useEffect(() => {
    if (isVisible && isFirst) {
      isOnScreen.current = true;
    } else if (!isVisible && isQueued && !isOnScreen.current) {
      cancelRequest();
    }
  }, [isVisible, isFirst, isQueued]);

  return (
    <Modal
      isVisible={isVisible && isFirst}
      animationInTiming={durationMs}
      animationOutTiming={durationMs}
      backdropTransitionOutTiming={durationMs}
      backdropColor={colors.backdrop}
      backdropOpacity={0.5}
      statusBarTranslucent
      navigationBarTranslucent
      onModalHide={handleHidden}
      {...modalProps}
    />
  );
};

export default AppModal;
