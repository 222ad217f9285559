import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Button from '../../components/Button';
import { getPacketShape } from '../../components/DrawnPacket';
import Icon from '../../components/Icon';
import PacketPhoto from '../../components/PacketPhoto';
import Touchable from '../../components/Touchable';
import { createStylesHook } from '../../theme';
import PhotoSourceSheet from './PhotoSourceSheet';

const PHOTO_WIDTH = 104;

/** One side's photo, or the space for it, with the button that changes it. */
const PhotoSlot = ({ side, photo, onView, onChange }) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const openSheet = () => setIsSheetOpen(true);
  return (
    <View style={styles.slot}>
      {photo ? (
        <PacketPhoto photo={photo} width={PHOTO_WIDTH} onPress={onView} />
      ) : (
        <Touchable
          aria-label={t(`scan.photo.${side}`)}
          onPress={openSheet}
          style={[styles.emptyPhoto, getPacketShape(PHOTO_WIDTH)]}
        >
          <Icon name="camera-outline" size={28} color="textSecondary" />
        </Touchable>
      )}
      <Button
        variant="text"
        isCompact
        label={
          photo ? t(`form.photos.change.${side}`) : t(`form.photos.add.${side}`)
        }
        onPress={openSheet}
        style={styles.button}
      />
      <PhotoSourceSheet
        isVisible={isSheetOpen}
        side={side}
        hasPhoto={Boolean(photo)}
        onChange={onChange}
        onClose={() => setIsSheetOpen(false)}
      />
    </View>
  );
};

const useStyles = createStylesHook(colors =>
  StyleSheet.create({
    slot: { flex: 1, alignItems: 'center' },
    emptyPhoto: {
      alignItems: 'center',
      justifyContent: 'center',
      borderWidth: 1,
      borderStyle: 'dashed',
      borderColor: colors.border,
      backgroundColor: colors.tint,
    },
    button: { maxWidth: '100%', paddingHorizontal: 0 },
  }),
);

export default PhotoSlot;
