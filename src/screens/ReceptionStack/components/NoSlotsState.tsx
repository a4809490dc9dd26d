import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/common/Button';
import { EmptyState } from '../../../components/common/EmptyState';
import { Illustration } from '../../../components/common/Illustration';
import { useContactActions } from '../../../hooks/useContactActions';
import type { PracticeDetail } from '../../../services/api/generated/api.schemas';

export function NoSlotsState({ practice }: { practice: PracticeDetail }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { callPhone } = useContactActions();
  return (
    <EmptyState
      illustration={<Illustration icon="calendar" />}
      title={t('reception.booking.empty.title')}
      message={t('reception.booking.empty.message')}
    >
      {practice.features.requests && (
        <Button
          label={t('reception.booking.empty.request')}
          variant="outline"
          onPress={() =>
            navigation.navigate('NewRequest', { practiceId: practice.id, type: 'appointment' })
          }
        />
      )}
      {practice.phone !== '' && (
        <Button
          label={t('common.call')}
          icon="call"
          variant="tonal"
          onPress={() => callPhone(practice.phone)}
        />
      )}
    </EmptyState>
  );
}
