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

export const providersRoutes = <RootStack.Group>{null}</RootStack.Group>;
