import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '../../../components/common/Avatar';
import { CallableRow } from '../../../components/common/CallableRow';
import { IconCircle } from '../../../components/common/IconCircle';
import { ListCard } from '../../../components/common/ListCard';
import { ListRow } from '../../../components/common/ListRow';
import { getProfileName } from '../../../shared/domain/diary/profile';
import { selectIsEmergencyCardHidden } from '../../../shared/redux/appLock/selectors';
import { selectCurrentProfile, selectProfileRecords } from '../../../shared/redux/diary/selectors';
import { useAppSelector } from '../../../shared/redux/hooks';

/** The emergency card, the current profile's contacts and the further numbers. */
export function EmergencyLinks(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const profile = useAppSelector(selectCurrentProfile);
  const contacts = useAppSelector(state => selectProfileRecords(state, 'contacts', profile.id));
  const isHidden = useAppSelector(selectIsEmergencyCardHidden);
  return (
    <ListCard>
      <ListRow
        leading={<IconCircle icon="id-card" tone="danger" />}
        title={t('emergency.card.title')}
        titleWeight="bold"
        subtitle={
          isHidden
            ? t('emergency.card.locked')
            : t('emergency.card.summary', { name: getProfileName(profile, t) })
        }
        onPress={() => navigation.navigate('EmergencyCard')}
      />
      {!isHidden &&
        contacts.map(contact => (
          <CallableRow
            key={contact.id}
            leading={<Avatar name={contact.name} />}
            title={contact.name}
            titleWeight="bold"
            subtitle={contact.relation}
            phoneNumber={contact.phone}
          />
        ))}
      {!isHidden && contacts.length === 0 && (
        <ListRow
          leading={<IconCircle icon="person-add" tone="accent" />}
          title={t('emergency.addContact')}
          onPress={() => navigation.navigate('ContactForm', { profileId: profile.id })}
        />
      )}
      <ListRow
        title={t('emergency.numbers.link')}
        onPress={() => navigation.navigate('EmergencyNumbers')}
      />
    </ListCard>
  );
}
