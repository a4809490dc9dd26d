import { DoctorSummaryScreen } from '../screens/DiaryStack/summary/DoctorSummaryScreen';
import { DocumentPreviewScreen } from '../screens/DiaryStack/summary/DocumentPreviewScreen';
import { MedicationDetailScreen } from '../screens/DiaryStack/medications/MedicationDetailScreen';
import { VitalsImportScreen } from '../screens/DiaryStack/vitalsCsv/VitalsImportScreen';
import { VitalsTransferScreen } from '../screens/DiaryStack/vitalsCsv/VitalsTransferScreen';
import type { PickedFile } from '../services/device/Files';
import type { DocumentRequest } from '../shared/domain/documents/summaryOptions';
import { RootStack } from './rootStack';

export type DailyParamList = {
  MedicationDetail: { medicationId: string };
  DoctorSummary: { profileId: string };
  DocumentPreview: DocumentRequest;
  VitalsTransfer: { profileId: string };
  VitalsImport: { profileId: string; file: PickedFile };
};

export const dailyRoutes = (
  <RootStack.Group>
    <RootStack.Screen name="MedicationDetail" component={MedicationDetailScreen} />
    <RootStack.Screen name="DoctorSummary" component={DoctorSummaryScreen} />
    <RootStack.Screen name="DocumentPreview" component={DocumentPreviewScreen} />
    <RootStack.Screen name="VitalsTransfer" component={VitalsTransferScreen} />
    <RootStack.Screen name="VitalsImport" component={VitalsImportScreen} />
  </RootStack.Group>
);
