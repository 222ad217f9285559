import Screen from '../../components/Screen';

const ExportScreen = () => <Screen />;

export default ExportScreen;
