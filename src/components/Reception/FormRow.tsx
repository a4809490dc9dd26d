import type { ReactElement } from 'react';
import { IconCircle } from '../common/IconCircle';
import { ListRow } from '../common/ListRow';
import { Text } from '../common/Text';
import { useFormatter } from '../../hooks/useFormatter';
import type { FormResponse } from '../../services/api/generated/api.schemas';
import { describePdfSize } from './describePdfSize';

interface FormRowProps {
  form: FormResponse;
  onPress: () => void;
}

export function FormRow({ form, onPress }: FormRowProps): ReactElement {
  const formatter = useFormatter();
  return (
    <ListRow
      title={form.title}
      titleWeight="bold"
      subtitle={form.description}
      leading={<IconCircle icon="document-text" />}
      onPress={onPress}
    >
      <Text variant="caption" color="textMuted">
        {describePdfSize(form.fileSize, formatter)}
      </Text>
    </ListRow>
  );
}
