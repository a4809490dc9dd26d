import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/common/Button';
import { EmptyState } from '../../../components/common/EmptyState';
import { Illustration } from '../../../components/common/Illustration';
import { SECTION_APPEARANCE, type SectionName } from '../sectionAppearance';

interface SectionEmptyStateProps {
  section: SectionName;
  addLabel: string;
  onAdd: () => void;
}

export function SectionEmptyState({
  section,
  addLabel,
  onAdd,
}: SectionEmptyStateProps): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      illustration={<Illustration {...SECTION_APPEARANCE[section]} />}
      title={t(`diary.${section}.emptyTitle`)}
      message={t(`diary.${section}.emptyMessage`)}
    >
      <Button label={addLabel} icon="add" onPress={onAdd} />
    </EmptyState>
  );
}
