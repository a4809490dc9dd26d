import { RootStack } from './rootStack';

export type ReceptionParamList = Record<never, never>;

export const receptionRoutes = <RootStack.Group>{null}</RootStack.Group>;
