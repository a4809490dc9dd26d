import { RootStack } from './rootStack';

export type MoreParamList = Record<never, never>;

export const moreRoutes = <RootStack.Group>{null}</RootStack.Group>;
