import { StyleSheet, View } from 'react-native';
import { SPACING, createStylesHook } from '../theme';
import AppText from './AppText';
import Icon from './Icon';
import PacketFan from './PacketFan';

/**
 * Fills a scrolling body with a picture, an explanation and `children`, the
 * ways forward. The picture is `icon` when given, else a fan of packets.
 */
const EmptyState = ({ icon, illustrationNames, title, message, children }) => {
  const styles = useStyles();
  return (
    <View style={styles.container}>
      {icon ? (
        <View style={styles.iconCircle}>
          <Icon name={icon} size={44} color="accent" />
        </View>
      ) : (
        <PacketFan names={illustrationNames} />
      )}
      <View style={styles.texts}>
        <AppText role="heading" variant="section" style={styles.centred}>
          {title}
        </AppText>
        {Boolean(message) && (
          <AppText color="textSecondary" style={styles.centred}>
            {message}
          </AppText>
        )}
      </View>
      <View style={styles.actions}>{children}</View>
    </View>
  );
};

const useStyles = createStylesHook(colors =>
  StyleSheet.create({
    container: {
      flexGrow: 1,
      justifyContent: 'center',
      gap: SPACING.screen,
      paddingHorizontal: SPACING.gap,
      paddingVertical: SPACING.screen,
    },
    iconCircle: {
      width: 96,
      height: 96,
      alignSelf: 'center',
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: 48,
      backgroundColor: colors.tintStrong,
    },
    texts: { gap: SPACING.small, paddingTop: SPACING.small },
    centred: { textAlign: 'center' },
    actions: { gap: SPACING.small },
  }),
);

export default EmptyState;
