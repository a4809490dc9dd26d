import { useTranslation } from 'react-i18next';
import { getProfileName } from '../../../shared/domain/diary/profile';
import { selectProfiles } from '../../../shared/redux/diary/selectors';
import { useAppSelector } from '../../../shared/redux/hooks';

/** Appends the profile's name to `title` if the diary has several profiles. */
export function useProfileTitle(title: string, profileId: string | undefined): string {
  const { t } = useTranslation();
  const profiles = useAppSelector(selectProfiles);
  const profile = profiles.find(({ id }) => id === profileId);
  return profile && profiles.length > 1 ? `${title} · ${getProfileName(profile, t)}` : title;
}
