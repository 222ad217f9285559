import Screen from '../../components/Screen';

const PacketFormScreen = () => <Screen />;

export default PacketFormScreen;
