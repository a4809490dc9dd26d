import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useConfirm } from '../../../components/common/ConfirmProvider';
import { showErrorToast, showToast } from '../../../components/common/toast';
import { useBookingCancellation } from '../../../hooks/useBookingCancellation';
import { getProfileName, type Profile } from '../../../shared/domain/diary/profile';
import { deleteProfile } from '../../../shared/redux/diary/recordThunks';
import { selectProfileRecords } from '../../../shared/redux/diary/selectors';
import { useAppStore } from '../../../shared/redux/hooks';

/** Returns a function that asks, deletes the profile with its records, and goes back. */
export function useDeleteProfile(): (profile: Profile) => Promise<void> {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const store = useAppStore();
  const confirm = useConfirm();
  const { offerCancellation } = useBookingCancellation();

  return async profile => {
    const isConfirmed = await confirm({
      title: t('diary.profile.deleteTitle', { name: getProfileName(profile, t) }),
      message: t('diary.profile.deleteMessage'),
      confirmLabel: t('diary.profile.delete'),
      isDestructive: true,
    });
    const appointments = selectProfileRecords(store.getState(), 'appointments', profile.id);
    if (!isConfirmed || !(await offerCancellation(appointments))) {
      return;
    }
    try {
      await store.dispatch(deleteProfile(profile.id));
    } catch {
      showErrorToast(t('diary.deleteFailed'));
      return;
    }
    showToast(t('diary.profile.deleted'));
    navigation.goBack();
  };
}
