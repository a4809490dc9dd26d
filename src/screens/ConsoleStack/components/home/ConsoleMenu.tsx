import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon } from '../../../../components/common/Icon';
import { ListCard } from '../../../../components/common/ListCard';
import { ListRow } from '../../../../components/common/ListRow';
import { useFormatter } from '../../../../hooks/useFormatter';
import { joinDetails } from '../../../../locales/joinDetails';
import type {
  ConsoleSummary,
  PracticeDetail,
} from '../../../../services/api/generated/api.schemas';
import { usePracticeToday } from '../../hooks/usePracticeToday';
import { formatAverage } from '../consoleText';

interface ConsoleMenuProps {
  practice: PracticeDetail;
  summary: ConsoleSummary;
}

function formatCount(count: number): string {
  return count > 0 ? String(count) : '';
}

export function ConsoleMenu({ practice, summary }: ConsoleMenuProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const formatter = useFormatter();
  const today = usePracticeToday();
  const { average, count: feedbackCount } = summary.feedback;
  const absence = practice.absences.find(({ to }) => to >= today);
  const absenceSummary =
    absence &&
    (absence.from > today
      ? t('console.home.nextAbsence', { date: formatter.formatDate(absence.from, 'dayMonth') })
      : t('console.home.absentUntil', { date: formatter.formatDate(absence.to, 'dayMonth') }));
  return (
    <>
      <ListCard>
        <ListRow
          leading={<Icon name="megaphone-outline" size={22} />}
          title={t('console.news.title')}
          value={
            summary.monthNewsCount > 0
              ? t('console.home.newsThisMonth', { count: summary.monthNewsCount })
              : ''
          }
          onPress={() => navigation.navigate('ConsoleNews')}
        />
        <ListRow
          leading={<Icon name="sunny-outline" size={22} />}
          title={t('console.absences.title')}
          value={absenceSummary}
          onPress={() => navigation.navigate('ConsoleAbsences')}
        />
        <ListRow
          leading={<Icon name="time-outline" size={22} />}
          title={t('console.hours.title')}
          onPress={() => navigation.navigate('ConsoleHours')}
        />
        <ListRow
          leading={<Icon name="calendar-outline" size={22} />}
          title={t('console.schedule.title')}
          value={t('console.schedule.freeCount', { count: summary.freeSlotCount })}
          onPress={() => navigation.navigate('ConsoleSchedule')}
        />
        <ListRow
          leading={<Icon name="document-text-outline" size={22} />}
          title={t('console.forms.title')}
          value={formatCount(summary.formCount)}
          onPress={() => navigation.navigate('ConsoleForms')}
        />
        <ListRow
          leading={<Icon name="star-outline" size={22} />}
          title={t('console.feedback.title')}
          value={joinDetails(
            average !== null && formatAverage(average, formatter),
            formatCount(feedbackCount),
          )}
          onPress={() => navigation.navigate('ConsoleFeedback')}
        />
      </ListCard>
      <ListCard>
        <ListRow
          leading={<Icon name="business-outline" size={22} />}
          title={t('console.profile.title')}
          onPress={() => navigation.navigate('ConsoleProfile')}
        />
        <ListRow
          leading={<Icon name="id-card-outline" size={22} />}
          title={t('console.contacts.title')}
          value={formatCount(practice.contacts.length)}
          onPress={() => navigation.navigate('ConsoleContacts')}
        />
        <ListRow
          leading={<Icon name="people-outline" size={22} />}
          title={t('console.team.title')}
          value={formatCount(summary.staffCount)}
          onPress={() => navigation.navigate('ConsoleTeam')}
        />
      </ListCard>
    </>
  );
}
