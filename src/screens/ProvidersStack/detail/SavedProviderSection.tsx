import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconCircle } from '../../../components/common/IconCircle';
import { ListCard } from '../../../components/common/ListCard';
import { ListRow } from '../../../components/common/ListRow';
import type { SavedProvider } from '../../../shared/domain/diary/savedProvider';
import { TextSection } from './TextSection';

interface SavedProviderSectionProps {
  saved: SavedProvider;
  canLink: boolean;
  onRemove: () => void;
}

/** The user's own notes, and what they can do with their entry. */
export function SavedProviderSection({
  saved,
  canLink,
  onRemove,
}: SavedProviderSectionProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const params = { providerId: saved.id };
  const editNotes = (): void => navigation.navigate('ProviderNotes', params);
  return (
    <>
      <TextSection
        title={t('providers.ownNotes.title')}
        text={saved.notes}
        action={{
          label: t('common.edit'),
          accessibilityLabel: t('providers.ownNotes.edit'),
          onPress: editNotes,
        }}
      />
      <ListCard>
        {saved.notes === '' && (
          <ListRow
            title={t('providers.ownNotes.add')}
            subtitle={t('providers.deviceOnly')}
            leading={<IconCircle icon="create" />}
            onPress={editNotes}
          />
        )}
        {canLink && (
          <ListRow
            title={t('providers.link.title')}
            subtitle={t('providers.link.benefit')}
            leading={<IconCircle icon="link" />}
            onPress={() => navigation.navigate('LinkProvider', params)}
          />
        )}
        <ListRow
          title={t('providers.remove.action')}
          titleColor="danger"
          hasChevron={false}
          leading={<IconCircle icon="trash" tone="danger" />}
          onPress={onRemove}
        />
      </ListCard>
    </>
  );
}
