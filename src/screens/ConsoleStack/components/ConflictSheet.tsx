import type { ReactElement, ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { BottomSheet } from '../../../components/common/BottomSheet';
import { Button } from '../../../components/common/Button';
import { Notice } from '../../../components/common/Notice';
import { Text } from '../../../components/common/Text';
import type { EditConflict, VersionedForm } from '../hooks/useVersionedForm';

interface ConflictSheetProps<Values extends FieldValues, Update, Item> {
  editor: VersionedForm<Values, Update, Item>;
  /** Shows what the colleague saved. */
  renderChanges: (conflict: EditConflict<Values, Item>) => ReactNode;
}

export function ConflictSheet<Values extends FieldValues, Update, Item>({
  editor: { conflict, closeConflict, discardDraft, submitForm },
  renderChanges,
}: ConflictSheetProps<Values, Update, Item>): ReactElement | null {
  const { t } = useTranslation();
  if (conflict === null) {
    return null;
  }
  const outcome = conflict.conflictingFields.length > 0 ? 'overwrite' : 'merge';

  function closeAndRun(action: () => unknown): void {
    closeConflict();
    action();
  }

  return (
    <BottomSheet title={t('console.conflict.title')} onClose={closeConflict}>
      <Text color="textMuted">{t('console.conflict.message')}</Text>
      {renderChanges(conflict)}
      <Notice
        tone={outcome === 'merge' ? 'info' : 'warning'}
        message={t(`console.conflict.${outcome}.message`)}
      />
      <Button
        label={t(`console.conflict.${outcome}.save`)}
        onPress={() => closeAndRun(submitForm)}
      />
      <Button label={t('common.discard.cancel')} variant="tonal" onPress={closeConflict} />
      <Button
        label={t('console.conflict.discard')}
        variant="dangerTonal"
        onPress={() => closeAndRun(discardDraft)}
      />
    </BottomSheet>
  );
}
