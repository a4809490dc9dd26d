import { AboutScreen } from '../screens/MoreStack/AboutScreen';
import { BackupScreen } from '../screens/MoreStack/BackupScreen';
import { DeleteDiaryScreen } from '../screens/MoreStack/DeleteDiaryScreen';
import { LicencesScreen } from '../screens/MoreStack/LicencesScreen';
import { PrivacyScreen } from '../screens/MoreStack/PrivacyScreen';
import { RootStack } from './rootStack';

export type MoreParamList = {
  Backup: undefined;
  DeleteDiary: undefined;
  Privacy: undefined;
  About: undefined;
  Licences: undefined;
};

export const moreRoutes = (
  <RootStack.Group>
    <RootStack.Screen name="Backup" component={BackupScreen} />
    <RootStack.Screen name="DeleteDiary" component={DeleteDiaryScreen} />
    <RootStack.Screen name="Privacy" component={PrivacyScreen} />
    <RootStack.Screen name="About" component={AboutScreen} />
    <RootStack.Screen name="Licences" component={LicencesScreen} />
  </RootStack.Group>
);
