import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDispatch } from 'react-redux';
import Icon from '../../components/Icon';
import Touchable from '../../components/Touchable';
import { retryUploads } from '../../store';
import { RADIUS, createStylesHook } from '../../theme';
import { getPacketTitle } from '../../utils/packets';

/** Lies over the thumbnail of a packet whose photo could not be uploaded. */
const RetryUploadButton = ({ packet, style }) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const dispatch = useDispatch();
  return (
    <Touchable
      aria-label={t('library.retryUpload', { title: getPacketTitle(packet) })}
      onPress={() => dispatch(retryUploads(packet.id))}
      style={[styles.overlay, style]}
    >
      <View style={styles.circle}>
        <Icon name="refresh" size={20} color="warning" />
      </View>
    </Touchable>
  );
};

const useStyles = createStylesHook(colors =>
  StyleSheet.create({
    overlay: {
      position: 'absolute',
      alignItems: 'center',
      justifyContent: 'center',
      backgroundColor: colors.cameraScrim,
    },
    circle: {
      padding: 6,
      borderRadius: RADIUS.pill,
      backgroundColor: colors.warningBackground,
    },
  }),
);

export default RetryUploadButton;
