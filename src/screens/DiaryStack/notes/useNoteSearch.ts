import { createSelector } from '@reduxjs/toolkit';
import { compareText } from '../../../shared/domain/compareText';
import { createSearchText, matchesQuery } from '../../../shared/domain/diary/noteSearch';
import type { TreatmentNote } from '../../../shared/domain/diary/treatmentNote';
import { selectProfileRecords, selectProviders } from '../../../shared/redux/diary/selectors';
import { useAppSelector } from '../../../shared/redux/hooks';
import type { RootState } from '../../../shared/redux/rootReducer';

const selectSearchIndex = createSelector(
  [
    (state: RootState, profileId: string) => selectProfileRecords(state, 'notes', profileId),
    selectProviders,
  ],
  (notes, providers) =>
    [...notes]
      .reverse()
      .sort((first, second) => compareText(second.date, first.date))
      .map(note => {
        const provider = providers.find(({ id }) => id === note.providerId);
        const providerName = provider?.name ?? note.providerName;
        return { note, searchText: createSearchText(`${note.text} ${providerName}`) };
      }),
);

interface NoteSearch {
  /** The notes whose text or provider matches, newest first. */
  matches: TreatmentNote[];
  hasNotes: boolean;
}

export function useNoteSearch(profileId: string, query: string): NoteSearch {
  const index = useAppSelector(state => selectSearchIndex(state, profileId));
  return {
    matches: index.filter(entry => matchesQuery(entry.searchText, query)).map(entry => entry.note),
    hasNotes: index.length > 0,
  };
}
