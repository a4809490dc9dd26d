import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import type { ProviderKind } from '../../shared/domain/diary/savedProvider';
import { ChipGroup } from '../common/ChipGroup';
import { Column } from '../common/Column';
import { EmptyState } from '../common/EmptyState';
import { Illustration } from '../common/Illustration';
import { SearchField } from '../common/SearchField';
import { DirectoryResults, type DirectoryResultOptions } from './DirectoryResults';
import { createKindOptions } from './providerOptions';

interface DirectorySearchProps extends DirectoryResultOptions {
  initialQuery?: string;
  hasKindFilter?: boolean;
}

/** A search field with paged results, for the scroll view of a screen or a sheet. */
export function DirectorySearch({
  initialQuery = '',
  hasKindFilter = false,
  ...resultOptions
}: DirectorySearchProps): ReactElement {
  const { t } = useTranslation();
  const [text, setText] = useState(initialQuery);
  const [kind, setKind] = useState<ProviderKind | null>(null);
  const query = useDebouncedValue(text.trim());
  const kindOptions = [
    { value: null, label: t('providers.search.allKinds') },
    ...createKindOptions(t),
  ];
  return (
    <Column gap="md">
      <SearchField
        label={t('providers.search.label')}
        value={text}
        onChangeText={setText}
        autoFocus={initialQuery === ''}
      />
      {hasKindFilter && (
        <ChipGroup
          label={t('providers.form.kind')}
          container="screen"
          options={kindOptions}
          value={kind}
          onChange={setKind}
        />
      )}
      {query === '' && kind === null ? (
        <EmptyState
          illustration={<Illustration icon="search" />}
          title={t('providers.search.promptTitle')}
          message={t('providers.search.promptMessage')}
        />
      ) : (
        <DirectoryResults query={query} kind={kind} {...resultOptions} />
      )}
    </Column>
  );
}
