import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '../../../components/common/Avatar';
import { CallableRow } from '../../../components/common/CallableRow';
import { IconCircle } from '../../../components/common/IconCircle';
import { ListCard } from '../../../components/common/ListCard';
import { ListRow } from '../../../components/common/ListRow';
import { Text } from '../../../components/common/Text';
import { selectProfileRecords } from '../../../shared/redux/diary/selectors';
import { useAppSelector } from '../../../shared/redux/hooks';

export function ContactList({ profileId }: { profileId: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const contacts = useAppSelector(state => selectProfileRecords(state, 'contacts', profileId));
  return (
    <ListCard>
      {contacts.map(({ id, name, relation, phone }) => (
        <CallableRow
          key={id}
          leading={<Avatar name={name} />}
          title={name}
          subtitle={relation}
          phoneNumber={phone}
          onPress={() => navigation.navigate('ContactForm', { profileId, contactId: id })}
        >
          <Text variant="secondary" color="textMuted">
            {phone}
          </Text>
        </CallableRow>
      ))}
      <ListRow
        leading={<IconCircle icon="add" />}
        title={t('diary.contacts.add')}
        titleColor="primary"
        subtitle={contacts.length === 0 ? t('diary.contacts.addSummary') : undefined}
        onPress={() => navigation.navigate('ContactForm', { profileId })}
      />
    </ListCard>
  );
}
