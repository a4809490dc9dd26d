import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconCircle } from '../../../components/common/IconCircle';
import { ListCard } from '../../../components/common/ListCard';
import { ListRow } from '../../../components/common/ListRow';
import { Notice } from '../../../components/common/Notice';
import { SectionHeader } from '../../../components/common/SectionHeader';
import { HoursTable } from '../../../components/Providers/HoursTable';
import { useNow } from '../../../hooks/useNow';
import { findCoverGap } from '../../../shared/domain/practice/coverGap';
import type { Provider } from '../../../shared/domain/practice/provider';
import { AbsenceCard } from './AbsenceCard';
import { ClosureNotices } from './ClosureNotices';
import { ContactSection } from './ContactSection';
import { NewsSection } from './NewsSection';
import { OnCallCard } from './OnCallCard';
import { PracticeInfoSections } from './PracticeInfoSections';
import { WaitingRoomCard } from './WaitingRoomCard';

interface ProviderSectionsProps {
  provider: Provider;
  /** Shown below what a patient needs first: the cover and the on-call number. */
  errorNotice: ReactNode;
}

export function ProviderSections({ provider, errorNotice }: ProviderSectionsProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const now = useNow();
  const { details, practice, schedule, absence, status } = provider;
  const isOpen = status.state === 'open';
  const coverGap = practice && absence ? findCoverGap(practice, absence, now) : null;
  const onCallCard = !coverGap && !!practice?.onCallPhone && (
    <OnCallCard phoneNumber={practice.onCallPhone} />
  );
  return (
    <>
      {provider.isRemoved && (
        <Notice
          tone="warning"
          title={t('providers.detail.removedTitle')}
          message={t('providers.detail.removedMessage')}
        />
      )}
      {absence && <AbsenceCard coverGap={coverGap} absence={absence} status={status} />}
      <ClosureNotices provider={provider} />
      {!isOpen && onCallCard}
      {errorNotice}
      {practice?.features.waitingRoom && <WaitingRoomCard status={practice.waitingStatus} />}
      {schedule && schedule.hours.length > 0 && (
        <>
          <SectionHeader title={t('providers.hours.title')} />
          <HoursTable schedule={schedule} />
        </>
      )}
      {practice && practice.news.length > 0 && <NewsSection practice={practice} />}
      <ContactSection details={details} />
      {isOpen && onCallCard}
      {practice?.features.requests && (
        <ListCard>
          <ListRow
            title={t('providers.actions.myRequests')}
            leading={<IconCircle icon="chatbubbles" />}
            onPress={() => navigation.navigate('MyRequests', { practiceId: practice.id })}
          />
        </ListCard>
      )}
      {practice && <PracticeInfoSections practice={practice} />}
    </>
  );
}
