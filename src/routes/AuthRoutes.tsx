import { RootStack } from './rootStack';

export type AuthParamList = Record<never, never>;

export const authRoutes = <RootStack.Group>{null}</RootStack.Group>;
