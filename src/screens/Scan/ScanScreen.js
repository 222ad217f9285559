import Screen from '../../components/Screen';

const ScanScreen = () => <Screen />;

export default ScanScreen;
