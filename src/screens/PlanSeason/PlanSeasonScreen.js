import Screen from '../../components/Screen';

const PlanSeasonScreen = () => <Screen />;

export default PlanSeasonScreen;
