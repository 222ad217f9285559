import { useLayoutEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Swipeable } from 'react-native-gesture-handler';
import AppText from '../../components/AppText';
import Icon from '../../components/Icon';
import { RADIUS, SPACING, createStylesHook } from '../../theme';
import { isInStock } from '../../utils/packets';

const ACTION_WIDTH = 116;
const SWIPE_THRESHOLD = 80;

/**
 * Calls `onSwipe` when the row of an in-stock `packet` is swiped left.
 * `renderRow(isMoving)` lets the row ignore the tap that ends a swipe.
 */
const UsedUpSwipe = ({ packet, onSwipe, renderRow }) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const swipeableRef = useRef(null);
  const [swipedId, setSwipedId] = useState(null);

  // A recycled cell must not carry a swipe over to its next packet.
  useLayoutEffect(() => {
    if (swipedId !== null && swipedId !== packet.id) {
      swipeableRef.current.reset();
      setSwipedId(null);
    }
  }, [packet.id, swipedId]);

  const handleOpen = () => {
    swipeableRef.current.close();
    onSwipe();
  };

  const renderAction = () => (
    <View aria-hidden style={styles.action}>
      <Icon name="file-tray-outline" color="onPrimary" />
      <AppText
        variant="label"
        color="onPrimary"
        maxFontSizeMultiplier={1}
        style={styles.label}
      >
        {t('common.status.usedUp')}
      </AppText>
    </View>
  );

  return (
    <Swipeable
      ref={swipeableRef}
      enabled={isInStock(packet)}
      rightThreshold={SWIPE_THRESHOLD}
      overshootFriction={8}
      renderRightActions={renderAction}
      onSwipeableOpenStartDrag={() => setSwipedId(packet.id)}
      onSwipeableOpen={handleOpen}
      onSwipeableClose={() => setSwipedId(null)}
      containerStyle={styles.container}
    >
      {renderRow(swipedId !== null)}
    </Swipeable>
  );
};

const useStyles = createStylesHook(colors =>
  StyleSheet.create({
    container: {
      overflow: 'visible',
      marginHorizontal: SPACING.screen,
      marginBottom: SPACING.gap,
    },
    action: {
      width: ACTION_WIDTH,
      marginLeft: SPACING.small,
      alignItems: 'center',
      justifyContent: 'center',
      gap: SPACING.tiny,
      borderRadius: RADIUS.card,
      backgroundColor: colors.primary,
    },
    label: { textAlign: 'center' },
  }),
);

export default UsedUpSwipe;
