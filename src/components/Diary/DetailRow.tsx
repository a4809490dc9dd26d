import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Column } from '../common/Column';
import { Text } from '../common/Text';

interface DetailRowProps {
  label: string;
  /** Empty text reads "Not recorded". */
  value: string;
}

export function DetailRow({ label, value }: DetailRowProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Column accessible>
      <Text variant="label" color="textMuted">
        {label}
      </Text>
      <Text variant="cardTitle" weight="regular" color={value ? 'text' : 'textMuted'}>
        {value || t('diary.notRecorded')}
      </Text>
    </Column>
  );
}
