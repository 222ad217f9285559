import { createNativeStackNavigator } from '@react-navigation/native-stack';
import PacketDetailScreen from '../screens/PacketDetail/PacketDetailScreen';
import PacketFormScreen from '../screens/PacketForm/PacketFormScreen';
import PhotoViewerScreen from '../screens/PhotoViewer/PhotoViewerScreen';
import PlanSeasonScreen from '../screens/PlanSeason/PlanSeasonScreen';
import Tabs from './Tabs';

const Stack = createNativeStackNavigator();

// These screens load the parser or the spreadsheet libraries, which would slow
// the app's start.
const getScanScreen = () => require('../screens/Scan/ScanScreen').default;
const getImportScreen = () => require('../screens/Import/ImportScreen').default;
const getExportScreen = () => require('../screens/Export/ExportScreen').default;

const SignedInStack = () => (
  <Stack.Navigator screenOptions={{ headerShown: false }}>
    <Stack.Screen name="Tabs" component={Tabs} />
    <Stack.Screen name="PacketDetail" component={PacketDetailScreen} />
    <Stack.Screen name="PacketForm" component={PacketFormScreen} />
    <Stack.Screen name="PlanSeason" component={PlanSeasonScreen} />
    <Stack.Screen name="Import" getComponent={getImportScreen} />
    <Stack.Screen name="Export" getComponent={getExportScreen} />
    <Stack.Group screenOptions={{ animation: 'fade' }}>
      <Stack.Screen name="Scan" getComponent={getScanScreen} />
      <Stack.Screen name="PhotoViewer" component={PhotoViewerScreen} />
    </Stack.Group>
  </Stack.Navigator>
);

export default SignedInStack;
