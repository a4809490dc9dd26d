import type { ReactElement } from 'react';
import { CallButton } from '../../../components/common/CallButton';
import { Column } from '../../../components/common/Column';
import { Row } from '../../../components/common/Row';
import { Text } from '../../../components/common/Text';
import { useIsNarrow } from '../../../hooks/useIsNarrow';
import { joinDetails } from '../../../locales/joinDetails';
import type { EmergencyContact } from '../../../shared/domain/diary/profile';

export function EmergencyCardContact({
  contact: { name, relation, phone },
}: {
  contact: EmergencyContact;
}): ReactElement {
  const isNarrow = useIsNarrow();
  const callButton = (
    <CallButton name={name} phoneNumber={phone} variant="filled" isWide={isNarrow} />
  );
  return (
    <Column gap="sm">
      <Row>
        <Column fill>
          <Text variant="emergency" weight="semibold">
            {name}
          </Text>
          <Text variant={isNarrow ? 'body' : 'screenTitle'} weight="regular" color="textMuted">
            {joinDetails(relation, phone)}
          </Text>
        </Column>
        {!isNarrow && callButton}
      </Row>
      {isNarrow && callButton}
    </Column>
  );
}
