import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '../../../components/common/Avatar';
import { CallButton } from '../../../components/common/CallButton';
import { Column } from '../../../components/common/Column';
import { Row } from '../../../components/common/Row';
import { Text } from '../../../components/common/Text';
import { useFormatter } from '../../../hooks/useFormatter';
import { useIsNarrow } from '../../../hooks/useIsNarrow';
import type { RequestResponse } from '../../../services/api/generated/api.schemas';

interface PatientDetailsProps {
  patient: Pick<
    RequestResponse,
    'patientName' | 'patientBirthDate' | 'patientEmail' | 'callbackPhone'
  >;
}

export function PatientDetails({ patient }: PatientDetailsProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const isNarrow = useIsNarrow();
  const { patientName, patientBirthDate, patientEmail, callbackPhone } = patient;
  const details = [
    patientBirthDate && t('console.born', { date: formatDate(patientBirthDate, 'numeric') }),
    callbackPhone,
    patientEmail,
  ];
  const callButton = !!callbackPhone && (
    <CallButton name={patientName} phoneNumber={callbackPhone} isWide={isNarrow} />
  );
  return (
    <>
      <Row gap="md" align="flex-start">
        {!isNarrow && <Avatar name={patientName} />}
        <Column fill>
          <Text selectable variant="cardTitle">
            {patientName}
          </Text>
          <Text selectable variant="secondary" color="textMuted">
            {details.filter(Boolean).join('\n')}
          </Text>
        </Column>
        {!isNarrow && callButton}
      </Row>
      {isNarrow && callButton}
    </>
  );
}
