import { useState, type ReactElement } from 'react';
import { Button } from '../../../components/common/Button';

interface DeleteButtonProps {
  label: string;
  onDelete: () => Promise<void>;
}

/** Ignores presses until `onDelete` settles, so that a double tap cannot replace the Undo offer. */
export function DeleteButton({ label, onDelete }: DeleteButtonProps): ReactElement {
  const [isDeleting, setIsDeleting] = useState(false);
  return (
    <Button
      label={label}
      icon="trash-outline"
      variant="dangerTonal"
      isLoading={isDeleting}
      onPress={() => {
        setIsDeleting(true);
        void onDelete().finally(() => setIsDeleting(false));
      }}
    />
  );
}
