import { RootStack } from './rootStack';

export type AuthParamList = {
  /** Goes back when the user has signed in. `useRequireSignIn` opens it and awaits the result. */
  SignIn: undefined;
  Account: undefined;
};

export const authRoutes = <RootStack.Group>{null}</RootStack.Group>;
