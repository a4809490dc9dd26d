import { AccountScreen } from '../screens/AuthStack/AccountScreen';
import { SignInScreen } from '../screens/AuthStack/SignInScreen';
import { RootStack } from './rootStack';

export type AuthParamList = {
  /** Goes back when the user has signed in. `useRequireSignIn` opens it and awaits the result. */
  SignIn: undefined;
  Account: undefined;
};

export const authRoutes = (
  <RootStack.Group>
    <RootStack.Screen name="SignIn" component={SignInScreen} />
    <RootStack.Screen name="Account" component={AccountScreen} />
  </RootStack.Group>
);
