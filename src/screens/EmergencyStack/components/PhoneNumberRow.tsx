import type { ReactElement } from 'react';
import { CallableRow } from '../../../components/common/CallableRow';
import { Text } from '../../../components/common/Text';

interface PhoneNumberRowProps {
  name: string;
  description: string;
  phoneNumber: string;
}

export function PhoneNumberRow({
  name,
  description,
  phoneNumber,
}: PhoneNumberRowProps): ReactElement {
  return (
    <CallableRow
      title={name}
      subtitle={description}
      calleeName={`${name} ${phoneNumber}`}
      phoneNumber={phoneNumber}
    >
      <Text weight="bold" color="primary">
        {phoneNumber}
      </Text>
    </CallableRow>
  );
}
