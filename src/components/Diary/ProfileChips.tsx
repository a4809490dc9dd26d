import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getProfileName } from '../../shared/domain/diary/profile';
import { selectProfiles } from '../../shared/redux/diary/selectors';
import { useAppSelector } from '../../shared/redux/hooks';
import type { ChipProps } from '../common/Chip';
import { ChipGroup } from '../common/ChipGroup';

interface ProfileChipsProps {
  /** The selected profile's id, or null while none is selected. */
  value: string | null;
  onChange: (profileId: string) => void;
  container?: ChipProps['container'];
}

export function ProfileChips({ value, onChange, container }: ProfileChipsProps): ReactElement {
  const { t } = useTranslation();
  const profiles = useAppSelector(selectProfiles);
  return (
    <ChipGroup
      label={t('diary.profile.label')}
      options={profiles.map(profile => ({ value: profile.id, label: getProfileName(profile, t) }))}
      value={value ?? ''}
      onChange={onChange}
      container={container}
    />
  );
}
