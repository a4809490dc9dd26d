import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconCircle } from '../../../components/common/IconCircle';
import { ListRow } from '../../../components/common/ListRow';
import { Text } from '../../../components/common/Text';
import { useFormatter } from '../../../hooks/useFormatter';
import type { FormResponse } from '../../../services/api/generated/api.schemas';

interface FormRowProps {
  form: FormResponse;
  onPress: () => void;
}

export function FormRow({ form, onPress }: FormRowProps): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  const kilobytes = Math.ceil(form.fileSize / 1000);
  return (
    <ListRow
      title={form.title}
      titleWeight="bold"
      subtitle={form.description}
      leading={<IconCircle icon="document-text" />}
      onPress={onPress}
    >
      <Text variant="caption" color="textMuted">
        {kilobytes < 1000
          ? t('reception.forms.kilobytes', { size: kilobytes })
          : t('reception.forms.megabytes', { size: formatNumber(kilobytes / 1000, 1) })}
      </Text>
    </ListRow>
  );
}
