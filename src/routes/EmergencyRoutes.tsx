import { EmergencyCardScreen } from '../screens/EmergencyStack/EmergencyCardScreen';
import { EmergencyNumbersScreen } from '../screens/EmergencyStack/EmergencyNumbersScreen';
import { RootStack } from './rootStack';

export type EmergencyParamList = { EmergencyCard: undefined; EmergencyNumbers: undefined };

export const emergencyRoutes = (
  <RootStack.Group>
    <RootStack.Screen name="EmergencyCard" component={EmergencyCardScreen} />
    <RootStack.Screen name="EmergencyNumbers" component={EmergencyNumbersScreen} />
  </RootStack.Group>
);
