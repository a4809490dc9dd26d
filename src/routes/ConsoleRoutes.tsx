import { RootStack } from './rootStack';

export type ConsoleParamList = Record<never, never>;

export const consoleRoutes = <RootStack.Group>{null}</RootStack.Group>;
