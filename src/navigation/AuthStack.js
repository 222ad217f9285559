import { createNativeStackNavigator } from '@react-navigation/native-stack';

const Stack = createNativeStackNavigator();

// A screen and its libraries load on its first visit, not at the app's start.
const getSignInCodeScreen = () =>
  require('../screens/SignIn/SignInCodeScreen').default;
const getSignInScreen = () => require('../screens/SignIn/SignInScreen').default;

const AuthStack = () => (
  <Stack.Navigator screenOptions={{ headerShown: false, animation: 'fade' }}>
    <Stack.Screen name="SignIn" getComponent={getSignInScreen} />
    <Stack.Screen name="SignInCode" getComponent={getSignInCodeScreen} />
  </Stack.Navigator>
);

export default AuthStack;
