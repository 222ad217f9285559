import { createNativeStackNavigator } from '@react-navigation/native-stack';
import SignInCodeScreen from '../screens/SignIn/SignInCodeScreen';
import SignInScreen from '../screens/SignIn/SignInScreen';

const Stack = createNativeStackNavigator();

const AuthStack = () => (
  <Stack.Navigator screenOptions={{ headerShown: false, animation: 'fade' }}>
    <Stack.Screen name="SignIn" component={SignInScreen} />
    <Stack.Screen name="SignInCode" component={SignInCodeScreen} />
  </Stack.Navigator>
);

export default AuthStack;
