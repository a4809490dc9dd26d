import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/common/Button';
import { EmptyState } from '../../../components/common/EmptyState';
import { Illustration } from '../../../components/common/Illustration';
import { useFormatter } from '../../../hooks/useFormatter';
import { getLocalDate } from '../../../shared/domain/calendarDate';
import type { DateOrder } from '../../../shared/domain/vitalsCsv/parseTimestamp';
import type { DateOrderQuestion } from '../../../shared/domain/vitalsCsv/parseVitalsCsv';

interface DateOrderPromptProps {
  question: DateOrderQuestion;
  onAnswer: (dateOrder: DateOrder) => void;
}

export function DateOrderPrompt({ question, onAnswer }: DateOrderPromptProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const { line, value } = question;
  return (
    <EmptyState
      illustration={<Illustration icon="calendar" />}
      title={t('daily.import.dateOrderTitle', { value })}
      message={t('daily.import.dateOrderMessage', { line })}
    >
      {(['dayFirst', 'monthFirst'] as const).map(dateOrder => (
        <Button
          key={dateOrder}
          label={formatDate(getLocalDate(question[dateOrder]))}
          variant="outline"
          onPress={() => onAnswer(dateOrder)}
        />
      ))}
    </EmptyState>
  );
}
