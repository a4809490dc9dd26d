import type { ReactElement } from 'react';
import { CallButton } from '../../../components/common/CallButton';
import { ListRow } from '../../../components/common/ListRow';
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
    <ListRow
      title={name}
      subtitle={description}
      trailing={<CallButton name={`${name} ${phoneNumber}`} phoneNumber={phoneNumber} />}
    >
      <Text weight="bold" color="primary">
        {phoneNumber}
      </Text>
    </ListRow>
  );
}
