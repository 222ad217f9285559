import Screen from '../../components/Screen';

const LibraryScreen = () => <Screen />;

export default LibraryScreen;
