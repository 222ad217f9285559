import { StyleSheet, View } from 'react-native';
import { PACKET_TINTS, createStylesHook } from '../theme';
import Illustration from './Illustration';

export const HEIGHT_PER_WIDTH = 1.36;

/** Returns the size and corner radius of a packet that is `width` wide. */
export const getPacketShape = width => ({
  width,
  height: Math.round(width * HEIGHT_PER_WIDTH),
  borderRadius: Math.round(width * 0.13),
});

/** A tinted packet with a flap and an illustration. */
const DrawnPacket = ({ illustration, width, style }) => {
  const styles = useStyles();
  const backgroundColor = PACKET_TINTS[illustration.tint];
  const flapShape = {
    borderTopWidth: width * 0.18,
    borderLeftWidth: width * 0.12,
    borderRightWidth: width * 0.12,
  };
  return (
    <View
      style={[styles.packet, getPacketShape(width), { backgroundColor }, style]}
    >
      <View style={[styles.flap, flapShape]} />
      <View style={styles.artwork}>
        <Illustration illustration={illustration} size={width * 0.62} />
      </View>
    </View>
  );
};

const useStyles = createStylesHook(colors =>
  StyleSheet.create({
    packet: { overflow: 'hidden' },
    // A top border between transparent side borders draws a trapezoid.
    flap: {
      borderTopColor: colors.packetFlap,
      borderLeftColor: colors.transparent,
      borderRightColor: colors.transparent,
    },
    artwork: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  }),
);

export default DrawnPacket;
