import type { NavigatorScreenParams } from '@react-navigation/native';
import { createNavigationContainerRef } from '@react-navigation/native';
import {
  createNativeStackNavigator,
  type NativeStackScreenProps,
} from '@react-navigation/native-stack';
import type { AppLockParamList } from './AppLockRoutes';
import type { AuthParamList } from './AuthRoutes';
import type { ConsoleParamList } from './ConsoleRoutes';
import type { DailyParamList } from './DailyRoutes';
import type { DiaryParamList } from './DiaryRoutes';
import type { EmergencyParamList } from './EmergencyRoutes';
import type { MoreParamList } from './MoreRoutes';
import type { ProvidersParamList } from './ProvidersRoutes';
import type { ReceptionParamList } from './ReceptionRoutes';
import type { TabParamList } from './TabNavigator';

/** Every screen but the four tabs is pushed on one stack, so that any area can open any other. */
export type RootStackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
} & AppLockParamList &
  AuthParamList &
  ConsoleParamList &
  DailyParamList &
  DiaryParamList &
  EmergencyParamList &
  MoreParamList &
  ProvidersParamList &
  ReceptionParamList;

export type ScreenProps<Name extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  Name
>;

export const RootStack = createNativeStackNavigator<RootStackParamList>();

/** For navigation that starts outside a screen, such as a tapped notification. */
export const navigationRef = createNavigationContainerRef<RootStackParamList>();

type RootStackNavigator = typeof RootStack;

declare module '@react-navigation/native' {
  // eslint-disable-next-line @typescript-eslint/no-empty-object-type
  interface RootNavigator extends RootStackNavigator {}
}
