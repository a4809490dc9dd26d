import { RootStack } from './rootStack';

export type ProvidersParamList = Record<never, never>;

export const providersRoutes = <RootStack.Group>{null}</RootStack.Group>;
