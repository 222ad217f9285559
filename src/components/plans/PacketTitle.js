import { StyleSheet } from 'react-native';
import AppText from '../AppText';

/** A packet's name followed by its variety in italics. */
const PacketTitle = ({ packet }) => (
  <AppText variant="rowTitle" numberOfLines={3}>
    {packet.name}
    {Boolean(packet.variety) && (
      <AppText variant="variety" color="accentText" style={styles.variety}>
        {` ${packet.variety}`}
      </AppText>
    )}
  </AppText>
);

const styles = StyleSheet.create({
  variety: { fontWeight: '500' },
});

export default PacketTitle;
