import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../../components/common/Notice';
import type { PracticeFeature } from '../../../shared/domain/console/profileSchema';
import { useIsFeatureOff } from '../hooks/useIsFeatureOff';

/** Explains why patients do not see what staff edit on this screen. */
export function FeatureOffNotice({ feature }: { feature: PracticeFeature }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOff = useIsFeatureOff(feature);
  if (!isOff) {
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
