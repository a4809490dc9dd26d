import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card } from '../../../components/common/Card';
import { Icon } from '../../../components/common/Icon';
import { Row } from '../../../components/common/Row';
import { Text } from '../../../components/common/Text';
import { useFormatter } from '../../../hooks/useFormatter';
import { useUser } from '../../../hooks/useUser';
import { joinDetails } from '../../../locales/joinDetails';
import type { PatientDetails } from '../../../shared/domain/reception/patient';
import type { RequestContent } from '../../../shared/domain/reception/request';
import { spacing } from '../../../styles/tokens';
import { describePatient } from './describePatient';

interface DisclosureCardProps {
  content: Partial<RequestContent> & Pick<PatientDetails, 'patientName'>;
}

/** Lists everything that a request or a booking passes to the practice. */
export function DisclosureCard({ content }: DisclosureCardProps): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const user = useUser();
  const details = joinDetails(
    describePatient(content, formatter),
    content.callbackPhone,
    content.medicationName,
    content.text && t('reception.disclosure.message'),
    user?.email ?? t('reception.disclosure.email'),
  );
  return (
    <Card style={styles.card}>
      <Row>
        <Icon name="lock-closed" size={16} />
        <Text role="heading" weight="bold">
          {t('reception.disclosure.title')}
        </Text>
      </Row>
      <Text variant="secondary">{details}</Text>
      <Text variant="secondary" color="textMuted">
        {t('reception.disclosure.nothingElse')}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: spacing.xs } });
