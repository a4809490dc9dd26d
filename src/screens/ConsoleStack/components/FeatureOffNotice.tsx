import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../../components/common/Notice';
import { useGetPracticeProfile } from '../../../services/api/generated/api';
import type { PracticeFeature } from '../../../shared/domain/console/profileSchema';
import { usePracticeId } from '../hooks/usePracticeId';

/** Explains why patients do not see what staff edit on this screen. */
export function FeatureOffNotice({ feature }: { feature: PracticeFeature }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: profile } = useGetPracticeProfile(usePracticeId());
  if (!profile || profile.features[feature]) {
    return null;
  }
  return (
    <Notice
      tone="info"
      icon="eye-off-outline"
      message={t(`console.featureOff.${feature}`)}
      action={{
        label: t('console.featureOff.action'),
        onPress: () => navigation.navigate('ConsoleProfile'),
      }}
    />
  );
}
