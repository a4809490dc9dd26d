import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../../components/common/IconButton';
import type { DirectoryEntry } from '../../../shared/domain/practice/provider';
import { selectProviderByPracticeId } from '../../../shared/redux/diary/selectors';
import { useAppSelector } from '../../../shared/redux/hooks';
import { useProviderActions } from '../hooks/useProviderActions';

const APPEARANCES = {
  header: {
    saved: { icon: 'bookmark', color: 'primary' },
    unsaved: { icon: 'bookmark-outline', color: 'primary' },
  },
  row: {
    saved: { icon: 'checkmark', variant: 'filled' },
    unsaved: { icon: 'add', variant: 'tonal' },
  },
} as const;

interface SaveToggleProps {
  practice: DirectoryEntry;
  container: keyof typeof APPEARANCES;
}

export function SaveToggle({ practice, container }: SaveToggleProps): ReactElement {
  const { t } = useTranslation();
  const { addPractice, removeProvider } = useProviderActions();
  const saved = useAppSelector(state => selectProviderByPracticeId(state, practice.id));
  return (
    <IconButton
      {...APPEARANCES[container][saved ? 'saved' : 'unsaved']}
      label={t(saved ? 'providers.removeName' : 'providers.saveName', { name: practice.name })}
      onPress={() => (saved ? removeProvider(saved) : addPractice(practice))}
    />
  );
}
