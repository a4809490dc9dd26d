import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Tile } from '../../../components/common/Tile';

export function SummaryTile({ profileId }: { profileId: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Tile
      icon="document-text"
      tone="primary"
      title={t('daily.summary.title')}
      summary={t('daily.summary.tileSummary')}
      onPress={() => navigation.navigate('DoctorSummary', { profileId })}
    />
  );
}
