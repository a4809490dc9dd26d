import type { ReactElement } from 'react';
import { switchProfile } from '../../shared/redux/diary/profileSelectionSlice';
import { selectCurrentProfile } from '../../shared/redux/diary/selectors';
import { useAppDispatch, useAppSelector } from '../../shared/redux/hooks';
import type { ChipProps } from '../common/Chip';
import { ProfileChips } from './ProfileChips';

/** Switches the current profile of the whole app. */
export function ProfileSwitcher({ container }: Pick<ChipProps, 'container'>): ReactElement {
  const dispatch = useAppDispatch();
  const profile = useAppSelector(selectCurrentProfile);
  return (
    <ProfileChips
      value={profile.id}
      onChange={profileId => dispatch(switchProfile(profileId))}
      container={container}
    />
  );
}
