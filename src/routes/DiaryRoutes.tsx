import { RootStack } from './rootStack';

export type DiaryParamList = Record<never, never>;

export const diaryRoutes = <RootStack.Group>{null}</RootStack.Group>;
