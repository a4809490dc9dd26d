import { RootStack } from './rootStack';

export type DailyParamList = Record<never, never>;

export const dailyRoutes = <RootStack.Group>{null}</RootStack.Group>;
