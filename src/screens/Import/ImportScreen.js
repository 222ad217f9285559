import Screen from '../../components/Screen';

const ImportScreen = () => <Screen />;

export default ImportScreen;
