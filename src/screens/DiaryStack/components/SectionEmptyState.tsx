import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/common/Button';
import { EmptyState } from '../../../components/common/EmptyState';
import { Illustration } from '../../../components/common/Illustration';
import { SECTION_APPEARANCE, type SectionName } from '../sectionAppearance';

interface SectionEmptyStateProps {
  section: SectionName;
  addLabel: string;
  onAdd: () => void;
  /** A second way to fill the section. */
  children?: ReactNode;
}

export function SectionEmptyState({
  section,
  addLabel,
  onAdd,
  children,
}: SectionEmptyStateProps): ReactElement {
  const { t } = useTranslation();
  const { icon, tone } = SECTION_APPEARANCE[section];
  return (
    <EmptyState
      // A large red picture would read as an error.
      illustration={<Illustration icon={icon} tone={tone === 'danger' ? 'primary' : tone} />}
      title={t(`diary.${section}.emptyTitle`)}
      message={t(`diary.${section}.emptyMessage`)}
    >
      <Button label={addLabel} icon="add" onPress={onAdd} />
      {children}
    </EmptyState>
  );
}
