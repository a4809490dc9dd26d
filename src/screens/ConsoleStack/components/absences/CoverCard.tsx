import { useState, type ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { BottomSheet } from '../../../../components/common/BottomSheet';
import { Button } from '../../../../components/common/Button';
import { Card } from '../../../../components/common/Card';
import { Field } from '../../../../components/common/Field';
import { FormTextField } from '../../../../components/common/FormTextField';
import { IconButton } from '../../../../components/common/IconButton';
import { ListRow } from '../../../../components/common/ListRow';
import { Notice } from '../../../../components/common/Notice';
import { DirectorySearch } from '../../../../components/Providers/DirectorySearch';
import { KindIcon } from '../../../../components/Providers/KindIcon';
import { useFormatter } from '../../../../hooks/useFormatter';
import { useGetPractice } from '../../../../services/api/generated/api';
import type { AbsenceInput, PracticeSummary } from '../../../../services/api/generated/api.schemas';
import type { DateRange } from '../../../../shared/domain/calendarDate';
import type { AbsenceValues } from '../../../../shared/domain/console/absenceSchema';
import { findOverlappingRange } from '../../../../shared/domain/console/dateRange';
import { formatAddress } from '../../../../shared/domain/practice/provider';
import { usePracticeId } from '../../hooks/usePracticeId';
import { usePracticeToday } from '../../hooks/usePracticeToday';
import { formatDateRange } from '../consoleText';

interface CoverCardProps {
  control: Control<AbsenceValues, unknown, AbsenceInput>;
  /** Null while the form's dates are invalid. */
  range: DateRange | null;
}

export function CoverCard({ control, range }: CoverCardProps): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const practiceId = usePracticeId();
  const today = usePracticeToday();
  const [isSearchOpen, setIsSearchOpen] = useState(false);
  const { field, fieldState } = useController({ control, name: 'cover' });
  const cover = field.value;
  const { data: coverPractice } = useGetPractice(cover?.id ?? '', {
    query: { enabled: cover !== null },
  });
  const coverAbsence = range && findOverlappingRange(coverPractice?.absences ?? [], range);

  function selectCover({ id, name }: PracticeSummary): void {
    setIsSearchOpen(false);
    field.onChange({ id, name });
  }

  return (
    <Card>
      <Field label={t('console.absences.cover')} isOptional error={fieldState.error?.message}>
        {cover ? (
          <ListRow
            leading={<KindIcon kind={coverPractice?.kind ?? 'doctor'} />}
            title={cover.name}
            subtitle={coverPractice && formatAddress(coverPractice)}
            trailing={
              <IconButton
                icon="close"
                label={t('console.absences.removeCover')}
                onPress={() => field.onChange(null)}
              />
            }
          />
        ) : (
          <Button
            label={t('console.absences.chooseCover')}
            icon="search"
            variant="tonal"
            onPress={() => setIsSearchOpen(true)}
          />
        )}
      </Field>
      {coverAbsence && (
        <Notice
          tone="warning"
          title={t('console.absences.coverAbsent')}
          message={t('console.absences.coverAbsentMessage', {
            dates: formatDateRange(coverAbsence, today, formatter),
          })}
        />
      )}
      {cover === null && (
        <FormTextField
          control={control}
          name="coverText"
          label={t('console.absences.coverText')}
          placeholder={t('console.absences.coverTextPlaceholder')}
        />
      )}
      {isSearchOpen && (
        <BottomSheet title={t('console.absences.cover')} onClose={() => setIsSearchOpen(false)}>
          <DirectorySearch excludedPracticeId={practiceId} onSelect={selectCover} />
        </BottomSheet>
      )}
    </Card>
  );
}
