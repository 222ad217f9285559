import Screen from '../../components/Screen';

const PacketDetailScreen = () => <Screen />;

export default PacketDetailScreen;
