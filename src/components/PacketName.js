import { StyleSheet, View } from 'react-native';
import AppText from './AppText';

/** A packet's name above its variety, for list rows. */
const PacketName = ({ packet, style }) => (
  <View style={style}>
    <AppText variant="rowTitle" numberOfLines={2}>
      {packet.name}
    </AppText>
    {Boolean(packet.variety) && (
      <AppText
        variant="variety"
        color="accentText"
        numberOfLines={2}
        style={styles.variety}
      >
        {packet.variety}
      </AppText>
    )}
  </View>
);

const styles = StyleSheet.create({
  variety: { fontWeight: '500' },
});

export default PacketName;
