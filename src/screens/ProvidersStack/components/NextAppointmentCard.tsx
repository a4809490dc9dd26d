import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../../components/common/Card';
import { Column } from '../../../components/common/Column';
import { DateBadge } from '../../../components/common/DateBadge';
import { Icon } from '../../../components/common/Icon';
import { Row } from '../../../components/common/Row';
import { Text } from '../../../components/common/Text';
import { Touchable } from '../../../components/common/Touchable';
import {
  describeStartTime,
  getAppointmentDate,
} from '../../../components/Diary/describeAppointment';
import { useFormatter } from '../../../hooks/useFormatter';
import { useIsNarrow } from '../../../hooks/useIsNarrow';
import { useNow } from '../../../hooks/useNow';
import { capitalize } from '../../../locales/formatter';
import { joinDetails } from '../../../locales/joinDetails';
import { countDaysBetween, getLocalDate } from '../../../shared/domain/calendarDate';
import type { Appointment } from '../../../shared/domain/diary/appointment';
import { getProfileName } from '../../../shared/domain/diary/profile';
import { selectProfiles, selectProviderName } from '../../../shared/redux/diary/selectors';
import { useAppSelector } from '../../../shared/redux/hooks';

const DAYS_PER_WEEK = 7;

export function NextAppointmentCard({ appointment }: { appointment: Appointment }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const formatter = useFormatter();
  const now = useNow();
  const isNarrow = useIsNarrow();
  const profiles = useAppSelector(selectProfiles);
  const providerName = useAppSelector(state => selectProviderName(state, appointment));

  const owner = profiles.find(profile => profile.id === appointment.profileId);
  const ownerName = owner && profiles.length > 1 ? getProfileName(owner, t) : '';
  const caption = joinDetails(t('providers.list.nextAppointment'), ownerName);
  const date = getAppointmentDate(appointment);
  const today = getLocalDate(now);
  // The badge names no month, so it identifies only a day of the coming week.
  const isDateInBadge = !isNarrow && countDaysBetween(today, date) < DAYS_PER_WEEK;
  const time = describeStartTime(appointment, formatter);
  const dateTime = `${formatter.formatRelativeDate(date, today)}, ${time}`;

  return (
    <Touchable
      aria-label={[caption, dateTime, appointment.title, providerName].filter(Boolean).join(', ')}
      onPress={() => navigation.navigate('AppointmentDetail', { appointmentId: appointment.id })}
    >
      <Card>
        <Row gap="md">
          {!isNarrow && <DateBadge date={date} />}
          <Column fill>
            <Text variant="caption" color="textMuted">
              {caption}
            </Text>
            <Text variant="cardTitle">
              {`${isDateInBadge ? time : capitalize(dateTime)} · ${appointment.title}`}
            </Text>
            {providerName !== '' && (
              <Text variant="secondary" color="textMuted">
                {providerName}
              </Text>
            )}
          </Column>
          <Icon name="chevron-forward" size={18} color="textMuted" />
        </Row>
      </Card>
    </Touchable>
  );
}
