import { keepPreviousData } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BottomSheet } from '../../../components/common/BottomSheet';
import { Button } from '../../../components/common/Button';
import { Column } from '../../../components/common/Column';
import { Icon } from '../../../components/common/Icon';
import { ListRow } from '../../../components/common/ListRow';
import { SearchField } from '../../../components/common/SearchField';
import { useDebouncedValue } from '../../../hooks/useDebouncedValue';
import { useListTowns } from '../../../services/api/generated/api';
import type { Town } from '../hooks/useSearchArea';
import { describeTown } from './describeArea';

interface TownSheetProps {
  onSelect: (town: Town) => void;
  onClose: () => void;
}

const SUGGESTION_COUNT = 5;

export function TownSheet({ onSelect, onClose }: TownSheetProps): ReactElement {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const typedName = text.trim();
  const query = useDebouncedValue(typedName);
  // Suggestions are optional: on a poor connection the typed text can be searched without them.
  const { data } = useListTowns(
    { q: query, limit: SUGGESTION_COUNT },
    { query: { enabled: query !== '', placeholderData: keepPreviousData } },
  );
  // A town that was found by its name stands for all of its postal codes, unless it shares the name.
  const isPostalCode = /^\d/.test(query);
  const suggestions = ((typedName !== '' && data?.items) || []).map(town =>
    isPostalCode || town.isAmbiguous ? town : { ...town, postalCode: null },
  );

  function selectTown(town: Town): void {
    onClose();
    onSelect(town);
  }

  function submitTypedName(): void {
    if (typedName === '') {
      return;
    }
    const [onlySuggestion] = suggestions.length === 1 && query === typedName ? suggestions : [];
    selectTown(onlySuggestion ?? { name: typedName });
  }

  return (
    <BottomSheet title={t('emergency.town.title')} onClose={onClose}>
      <SearchField
        autoFocus
        label={t('emergency.town.field')}
        value={text}
        onChangeText={setText}
        onSubmitEditing={submitTypedName}
        autoCapitalize="words"
        textContentType="addressCity"
      />
      {suggestions.length > 0 && (
        <Column>
          {suggestions.map(town => (
            <ListRow
              key={`${describeTown(town)} ${town.state}`}
              leading={<Icon name="location-outline" />}
              title={describeTown(town)}
              subtitle={t(`providers.states.${town.state}`)}
              onPress={() => selectTown(town)}
            />
          ))}
        </Column>
      )}
      <Button
        label={t('emergency.town.submit')}
        disabled={typedName === ''}
        onPress={submitTypedName}
      />
    </BottomSheet>
  );
}
