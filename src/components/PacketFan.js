import { StyleSheet, View } from 'react-native';
import { getIllustration } from '../assets/illustrations';
import { createStylesHook } from '../theme';
import DrawnPacket from './DrawnPacket';

/** Three drawn packets in a fan, by illustration name from left to right. */
const PacketFan = ({
  names = ['herb', 'carrot', 'sunflower'],
  width = 100,
}) => {
  const styles = useStyles();
  const [left, centre, right] = names.map(getIllustration);
  const sideWidth = width * 0.86;
  return (
    <View aria-hidden style={styles.fan}>
      <DrawnPacket
        illustration={left}
        width={sideWidth}
        style={[styles.shadow, styles.left]}
      />
      <DrawnPacket
        illustration={centre}
        width={width}
        style={[styles.shadow, styles.centre]}
      />
      <DrawnPacket
        illustration={right}
        width={sideWidth}
        style={[styles.shadow, styles.right]}
      />
    </View>
  );
};

const useStyles = createStylesHook(colors =>
  StyleSheet.create({
    fan: { flexDirection: 'row', alignItems: 'flex-end', alignSelf: 'center' },
    shadow: { boxShadow: `0 2px 8px ${colors.shadowStrong}` },
    left: { transform: [{ rotate: '-10deg' }] },
    centre: { zIndex: 1, marginHorizontal: -16, marginBottom: 2 },
    right: { transform: [{ rotate: '10deg' }] },
  }),
);

export default PacketFan;
