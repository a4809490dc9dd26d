import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListCard } from '../../../components/common/ListCard';
import { ListRow } from '../../../components/common/ListRow';
import { OptionRow } from '../../../components/common/OptionRow';
import { SectionHeader } from '../../../components/common/SectionHeader';
import { useFormatter } from '../../../hooks/useFormatter';
import type { TreatmentNote } from '../../../shared/domain/diary/treatmentNote';
import { truncateText } from '../../../shared/domain/truncateText';

interface SummaryNotesProps {
  notes: TreatmentNote[];
  chosenIds: string[];
  onToggle: (id: string) => void;
}

const EXCERPT_LENGTH = 90;

export function SummaryNotes({ notes, chosenIds, onToggle }: SummaryNotesProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  return (
    <>
      <SectionHeader title={t('daily.summary.notes')} />
      <ListCard>
        {notes.length === 0 && (
          <ListRow
            title={t('daily.summary.noNotes')}
            titleWeight="regular"
            titleColor="textMuted"
          />
        )}
        {notes.map(({ id, date, text }) => (
          <OptionRow
            key={id}
            role="checkbox"
            label={formatDate(date)}
            description={truncateText(text, EXCERPT_LENGTH)}
            isChecked={chosenIds.includes(id)}
            onPress={() => onToggle(id)}
          />
        ))}
      </ListCard>
    </>
  );
}
