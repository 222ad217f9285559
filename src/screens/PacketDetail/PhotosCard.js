import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import Card from '../../components/Card';
import PacketPhoto from '../../components/PacketPhoto';
import { SPACING } from '../../theme';
import { getPacketPhotos } from '../../utils/packets';

const PHOTO_WIDTH = 112;

/** The front and back photos, and the text that was read from them. */
const PhotosCard = ({ packet, onEdit }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isTextShown, setIsTextShown] = useState(false);
  const photos = getPacketPhotos(packet);

  return (
    <Card>
      {photos.length > 0 ? (
        <View style={styles.photos}>
          {photos.map(photo => (
            <PacketPhoto
              key={photo.key}
              photo={photo}
              width={PHOTO_WIDTH}
              onPress={() =>
                navigation.navigate('PhotoViewer', {
                  photos,
                  initialSide: photo.side,
                })
              }
            />
          ))}
        </View>
      ) : (
        <Button
          label={t('detail.addPhotos')}
          icon="camera-outline"
          variant="secondary"
          isCompact
          onPress={onEdit}
        />
      )}
      {Boolean(packet.rawScanText) && (
        <Button
          label={t('form.photos.rawText')}
          icon={isTextShown ? 'chevron-up' : 'chevron-down'}
          variant="secondary"
          isCompact
          aria-expanded={isTextShown}
          onPress={() => setIsTextShown(!isTextShown)}
        />
      )}
      {isTextShown && (
        <AppText selectable variant="caption" color="textSecondary">
          {packet.rawScanText}
        </AppText>
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  photos: { flexDirection: 'row', justifyContent: 'center', gap: SPACING.gap },
});

export default PhotosCard;
