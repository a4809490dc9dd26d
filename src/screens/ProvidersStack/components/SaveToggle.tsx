import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../../components/common/IconButton';
import type { DirectoryEntry } from '../../../shared/domain/practice/provider';
import { selectProviderByPracticeId } from '../../../shared/redux/diary/selectors';
import { useAppSelector } from '../../../shared/redux/hooks';
import { useProviderActions } from '../hooks/useProviderActions';

export function SaveToggle({ practice }: { practice: DirectoryEntry }): ReactElement {
  const { t } = useTranslation();
  const { addPractice, removeProvider } = useProviderActions();
  const saved = useAppSelector(state => selectProviderByPracticeId(state, practice.id));
  return (
    <IconButton
      icon={saved ? 'bookmark' : 'bookmark-outline'}
      color="primary"
      label={t(saved ? 'providers.removeName' : 'providers.saveName', { name: practice.name })}
      onPress={() => (saved ? removeProvider(saved) : addPractice(practice))}
    />
  );
}
