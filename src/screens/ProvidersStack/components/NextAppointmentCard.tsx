import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '../../../components/common/Card';
import { Column } from '../../../components/common/Column';
import { Icon } from '../../../components/common/Icon';
import { Row } from '../../../components/common/Row';
import { Text } from '../../../components/common/Text';
import { Touchable } from '../../../components/common/Touchable';
import { useFormatter } from '../../../hooks/useFormatter';
import { useIsNarrow } from '../../../hooks/useIsNarrow';
import { useNow } from '../../../hooks/useNow';
import { countDaysBetween, getLocalDate } from '../../../shared/domain/calendarDate';
import type { Appointment } from '../../../shared/domain/diary/appointment';
import { getProfileName } from '../../../shared/domain/diary/profile';
import { selectProfiles, selectProviderName } from '../../../shared/redux/diary/selectors';
import { useAppSelector } from '../../../shared/redux/hooks';
import { createThemedStyles } from '../../../styles/ThemeContext';
import { radius, spacing } from '../../../styles/tokens';

const DAYS_PER_WEEK = 7;

export function NextAppointmentCard({ appointment }: { appointment: Appointment }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const { formatDate, formatTime, formatDateTime } = useFormatter();
  const now = useNow();
  const isNarrow = useIsNarrow();
  const profiles = useAppSelector(selectProfiles);
  const providerName = useAppSelector(state => selectProviderName(state, appointment));

  const owner = profiles.find(profile => profile.id === appointment.profileId);
  const ownerName = owner && profiles.length > 1 ? getProfileName(owner, t) : '';
  const caption = [t('providers.list.nextAppointment'), ownerName].filter(Boolean).join(' · ');
  const date = getLocalDate(appointment.start);
  const isWithinWeek = countDaysBetween(getLocalDate(now), date) < DAYS_PER_WEEK;
  const dateTime = formatDateTime(appointment.start, now);

  return (
    <Touchable
      aria-label={[caption, dateTime, appointment.title, providerName].filter(Boolean).join(', ')}
      onPress={() => navigation.navigate('AppointmentDetail', { appointmentId: appointment.id })}
    >
      <Card>
        <Row gap="md">
          {!isNarrow && (
            <View style={styles.date}>
              <Text variant="caption" weight="bold" color="primary">
                {formatDate(date, isWithinWeek ? 'weekday' : 'shortMonth').toUpperCase()}
              </Text>
              <Text variant="heading" color="primary" style={styles.day}>
                {Number(date.slice(8))}
              </Text>
            </View>
          )}
          <Column fill>
            <Text variant="caption" color="textMuted">
              {caption}
            </Text>
            <Text variant="cardTitle">
              {`${isNarrow ? dateTime : formatTime(appointment.start)} ${appointment.title}`}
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

const useStyles = createThemedStyles(({ colors }) => ({
  date: {
    minWidth: 44,
    alignItems: 'center',
    padding: spacing.xs,
    borderRadius: radius.control,
    backgroundColor: colors.tint,
  },
  day: { marginTop: -spacing.xs },
}));
