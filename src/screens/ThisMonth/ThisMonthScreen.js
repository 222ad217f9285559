import Screen from '../../components/Screen';

const ThisMonthScreen = () => <Screen />;

export default ThisMonthScreen;
