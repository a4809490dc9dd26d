import { RootStack } from './rootStack';

export type EmergencyParamList = Record<never, never>;

export const emergencyRoutes = <RootStack.Group>{null}</RootStack.Group>;
