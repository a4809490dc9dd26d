import { useState } from 'react';
import { hasErrorCode } from '../../../services/api/ApiError';
import { createId } from '../../../shared/domain/createId';

interface ItemSave {
  itemId: string;
  saveItem: (calls: Record<'create' | 'update', () => Promise<unknown>>) => Promise<void>;
}

/**
 * Updates the item `savedId`, or creates one. Every attempt to create uses the same id, so that
 * a repeat after a timeout adds no second item; with changed input it updates the first.
 */
export function useItemSave(savedId: string | undefined): ItemSave {
  const [itemId] = useState(() => savedId ?? createId());
  return {
    itemId,
    async saveItem({ create, update }) {
      if (savedId === undefined) {
        try {
          await create();
          return;
        } catch (error) {
          if (!hasErrorCode(error, 'id_conflict')) {
            throw error;
          }
        }
      }
      await update();
    },
  };
}
