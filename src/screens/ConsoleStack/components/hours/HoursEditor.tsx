import type { ReactElement } from 'react';
import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { Footnote } from '../../../../components/common/Footnote';
import { Screen } from '../../../../components/common/Screen';
import { SectionHeader } from '../../../../components/common/SectionHeader';
import { Text } from '../../../../components/common/Text';
import { GermanTimeFootnote } from '../../../../components/Providers/GermanTimeFootnote';
import { OpeningHoursEditor } from '../../../../components/Providers/hoursEditor/OpeningHoursEditor';
import { HoursTable } from '../../../../components/Providers/HoursTable';
import { updateHours } from '../../../../services/api/generated/api';
import type { PracticeProfile } from '../../../../services/api/generated/api.schemas';
import {
  hourRangesSchema,
  joinOvernightRows,
} from '../../../../shared/domain/practice/weeklyHours';
import { useProfileForm } from '../../hooks/useProfileForm';
import { ConflictSheet } from '../ConflictSheet';
import { VersionedFormFooter } from '../VersionedFormFooter';
import { HolidayCard } from './HolidayCard';

const hoursSchema = z.object({ hours: hourRangesSchema, openOnPublicHolidays: z.boolean() });

function getHoursValues({
  hours,
  openOnPublicHolidays,
}: PracticeProfile): z.input<typeof hoursSchema> {
  return { hours: joinOvernightRows(hours), openOnPublicHolidays };
}

export function HoursEditor({ profile }: { profile: PracticeProfile }): ReactElement {
  const { t } = useTranslation();
  const editor = useProfileForm({
    profile,
    versionField: 'hoursVersion',
    schema: hoursSchema,
    getValues: getHoursValues,
    save: update => updateHours(profile.id, update),
  });
  const { control } = editor.form;
  return (
    <Screen title={t('console.hours.title')} footer={<VersionedFormFooter editor={editor} />}>
      <Controller
        control={control}
        name="hours"
        render={({ field }) => <OpeningHoursEditor value={field.value} onChange={field.onChange} />}
      />
      <GermanTimeFootnote />
      <Footnote text={t('console.hours.slotsHint')} />
      <SectionHeader
        title={t('console.hours.holidays', { state: t(`providers.states.${profile.state}`) })}
      />
      <Controller
        control={control}
        name="openOnPublicHolidays"
        render={({ field }) => (
          <HolidayCard state={profile.state} isOpen={field.value} onChange={field.onChange} />
        )}
      />
      <ConflictSheet
        editor={editor}
        renderChanges={({ savedItem, changedFields }) => (
          <>
            {changedFields.includes('hours') && <HoursTable schedule={savedItem} />}
            {changedFields.includes('openOnPublicHolidays') && (
              <Text weight="semibold">
                {t(
                  savedItem.openOnPublicHolidays
                    ? 'console.hours.openOnHolidays'
                    : 'console.hours.closedOnHolidays',
                )}
              </Text>
            )}
          </>
        )}
      />
    </Screen>
  );
}
