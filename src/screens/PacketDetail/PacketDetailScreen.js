import { useState } from 'react';
import { useSelector } from 'react-redux';
import Screen from '../../components/Screen';
import { selectPacketById } from '../../store';
import DeletedPacket from './DeletedPacket';
import PacketDetail from './PacketDetail';
import { useNotesDraft } from './useNotesDraft';

const PacketDetailScreen = ({ route }) => {
  const { packetId } = route.params;
  const packet = useSelector(state => selectPacketById(state, packetId));
  const notesDraft = useNotesDraft(packetId);
  const [lastPacket, setLastPacket] = useState(packet);

  if (packet && packet !== lastPacket) {
    setLastPacket(packet);
  }

  return (
    <Screen>
      {packet ? (
        <PacketDetail key={packetId} packet={packet} notesDraft={notesDraft} />
      ) : (
        <DeletedPacket
          lastPacket={lastPacket?.id === packetId ? lastPacket : undefined}
          notesDraft={notesDraft}
        />
      )}
    </Screen>
  );
};

export default PacketDetailScreen;
