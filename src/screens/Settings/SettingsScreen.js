import Screen from '../../components/Screen';

const SettingsScreen = () => <Screen />;

export default SettingsScreen;
