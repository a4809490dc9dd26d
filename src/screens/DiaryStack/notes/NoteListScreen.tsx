import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/common/Button';
import { EmptyState } from '../../../components/common/EmptyState';
import { IconButton } from '../../../components/common/IconButton';
import { Illustration } from '../../../components/common/Illustration';
import { ListScreen } from '../../../components/common/ListScreen';
import { SearchField } from '../../../components/common/SearchField';
import type { ScreenProps } from '../../../routes/rootStack';
import { SectionEmptyState } from '../components/SectionEmptyState';
import { useProfileTitle } from '../hooks/useProfileTitle';
import { NoteCard } from './NoteCard';
import { useNoteSearch } from './useNoteSearch';

export function NoteListScreen({ route, navigation }: ScreenProps<'NoteList'>): ReactElement {
  const { profileId } = route.params;
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const { matches, hasNotes } = useNoteSearch(profileId, query);
  const addLabel = t('diary.notes.add');

  function openForm(): void {
    // The search would hide the new note.
    setQuery('');
    navigation.navigate('NoteForm', { profileId });
  }

  return (
    <ListScreen
      title={useProfileTitle(t('diary.notes.title'), profileId)}
      headerActions={<IconButton icon="add" variant="filled" label={addLabel} onPress={openForm} />}
      listHeader={
        hasNotes && (
          <SearchField label={t('diary.notes.search')} value={query} onChangeText={setQuery} />
        )
      }
      items={matches}
      renderItem={note => <NoteCard note={note} />}
      placeholder={
        hasNotes ? (
          <EmptyState
            illustration={<Illustration icon="search" tone="neutral" />}
            title={t('diary.notes.noMatchTitle')}
            message={t('diary.notes.noMatchMessage', { query: query.trim() })}
          >
            <Button
              label={t('diary.notes.clearSearch')}
              variant="outline"
              onPress={() => setQuery('')}
            />
          </EmptyState>
        ) : (
          <SectionEmptyState section="notes" addLabel={addLabel} onAdd={openForm} />
        )
      }
    />
  );
}
