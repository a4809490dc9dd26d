import { AddProviderScreen } from '../screens/ProvidersStack/AddProviderScreen';
import { LinkProviderScreen } from '../screens/ProvidersStack/LinkProviderScreen';
import { ProviderDetailScreen } from '../screens/ProvidersStack/ProviderDetailScreen';
import { ProviderFormScreen } from '../screens/ProvidersStack/ProviderFormScreen';
import { ProviderNewsScreen } from '../screens/ProvidersStack/ProviderNewsScreen';
import { ProviderNotesScreen } from '../screens/ProvidersStack/ProviderNotesScreen';
import { ReorderProvidersScreen } from '../screens/ProvidersStack/ReorderProvidersScreen';
import { RootStack } from './rootStack';

export type ProvidersParamList = {
  /** `isPreview` shows staff their practice as patients see it, without the user's own data. */
  ProviderDetail: { providerId: string } | { practiceId: string; isPreview?: boolean };
  ProviderNews: { practiceId: string };
  AddProvider: undefined;
  /** Edits the manual provider `providerId`, or creates one. */
  ProviderForm: { providerId?: string; name?: string } | undefined;
  ProviderNotes: { providerId: string };
  LinkProvider: { providerId: string };
  ReorderProviders: undefined;
};

export const providersRoutes = (
  <RootStack.Group>
    <RootStack.Screen name="AddProvider" component={AddProviderScreen} />
    <RootStack.Screen name="LinkProvider" component={LinkProviderScreen} />
    <RootStack.Screen name="ProviderDetail" component={ProviderDetailScreen} />
    <RootStack.Screen name="ProviderForm" component={ProviderFormScreen} />
    <RootStack.Screen name="ProviderNews" component={ProviderNewsScreen} />
    <RootStack.Screen name="ProviderNotes" component={ProviderNotesScreen} />
    <RootStack.Screen name="ReorderProviders" component={ReorderProvidersScreen} />
  </RootStack.Group>
);
