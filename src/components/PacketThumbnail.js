import { Image } from 'expo-image';
import { getPacketIllustration } from '../assets/illustrations';
import { usePhotoUri } from '../hooks/usePhotoUri';
import DrawnPacket, { getPacketShape } from './DrawnPacket';

/** The packet's front photo or, while there is none, its drawn packet. */
const PacketThumbnail = ({ packet, width = 56 }) => {
  const { uri } = usePhotoUri(packet.frontPhotoKey, 'thumbnail');
  if (!uri) {
    return (
      <DrawnPacket illustration={getPacketIllustration(packet)} width={width} />
    );
  }
  return (
    <Image
      accessibilityLabel=""
      source={{ uri }}
      recyclingKey={packet.frontPhotoKey}
      contentFit="cover"
      style={getPacketShape(width)}
    />
  );
};

export default PacketThumbnail;
