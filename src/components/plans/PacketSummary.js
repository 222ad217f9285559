import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../theme';
import PacketThumbnail from '../PacketThumbnail';
import PacketTitle from './PacketTitle';

/** A packet's thumbnail and title, with `children` under the title. */
const PacketSummary = ({ packet, children }) => (
  <View style={styles.summary}>
    <PacketThumbnail packet={packet} width={34} />
    <View style={styles.texts}>
      <PacketTitle packet={packet} />
      {children}
    </View>
  </View>
);

const styles = StyleSheet.create({
  summary: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.gap,
  },
  texts: { flex: 1, gap: 2 },
});

export default PacketSummary;
