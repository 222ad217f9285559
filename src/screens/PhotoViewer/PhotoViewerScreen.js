import Screen from '../../components/Screen';

const PhotoViewerScreen = () => <Screen />;

export default PhotoViewerScreen;
