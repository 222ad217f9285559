import Screen from '../../components/Screen';

const CalendarScreen = () => <Screen />;

export default CalendarScreen;
