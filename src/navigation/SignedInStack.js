import { createNativeStackNavigator } from '@react-navigation/native-stack';
import Tabs from './Tabs';

const Stack = createNativeStackNavigator();

// A screen and its libraries load on its first visit, not at the app's start.
const getPacketDetailScreen = () =>
  require('../screens/PacketDetail/PacketDetailScreen').default;
const getPacketFormScreen = () =>
  require('../screens/PacketForm/PacketFormScreen').default;
const getPhotoViewerScreen = () =>
  require('../screens/PhotoViewer/PhotoViewerScreen').default;
const getPlanSeasonScreen = () =>
  require('../screens/PlanSeason/PlanSeasonScreen').default;
const getScanScreen = () => require('../screens/Scan/ScanScreen').default;
const getImportScreen = () => require('../screens/Import/ImportScreen').default;
const getExportScreen = () => require('../screens/Export/ExportScreen').default;

const SignedInStack = () => (
  <Stack.Navigator screenOptions={{ headerShown: false }}>
    <Stack.Screen name="Tabs" component={Tabs} />
    <Stack.Screen name="PacketDetail" getComponent={getPacketDetailScreen} />
    <Stack.Screen name="PacketForm" getComponent={getPacketFormScreen} />
    <Stack.Screen name="PlanSeason" getComponent={getPlanSeasonScreen} />
    <Stack.Screen name="Import" getComponent={getImportScreen} />
    <Stack.Screen name="Export" getComponent={getExportScreen} />
    <Stack.Group screenOptions={{ animation: 'fade' }}>
      <Stack.Screen name="Scan" getComponent={getScanScreen} />
      <Stack.Screen name="PhotoViewer" getComponent={getPhotoViewerScreen} />
    </Stack.Group>
  </Stack.Navigator>
);

export default SignedInStack;
