import { useState, type ReactElement, type ReactNode } from 'react';
import { Card } from '../../../components/common/Card';
import { Column } from '../../../components/common/Column';
import { Icon, type IconName } from '../../../components/common/Icon';
import { IconCircle } from '../../../components/common/IconCircle';
import { Row } from '../../../components/common/Row';
import { Text } from '../../../components/common/Text';
import { Touchable } from '../../../components/common/Touchable';
import { useIsNarrow } from '../../../hooks/useIsNarrow';

interface ExpandableSectionProps {
  icon: IconName;
  title: string;
  summary: string;
  isInitiallyOpen: boolean;
  onOpen?: () => void;
  children: ReactNode;
}

/** A part of a form that opens on demand. It never closes, so it cannot hide a field's error. */
export function ExpandableSection({
  icon,
  title,
  summary,
  isInitiallyOpen,
  onOpen,
  children,
}: ExpandableSectionProps): ReactElement {
  const [isOpen, setIsOpen] = useState(isInitiallyOpen);

  function openSection(): void {
    onOpen?.();
    setIsOpen(true);
  }

  const heading = (
    <Text role={isOpen ? 'heading' : undefined} variant="cardTitle">
      {title}
    </Text>
  );
  const leading = useIsNarrow() ? null : <IconCircle icon={icon} size={36} />;
  if (isOpen) {
    return (
      <Card>
        <Row gap="md">
          {leading}
          {heading}
        </Row>
        {children}
      </Card>
    );
  }
  return (
    <Touchable aria-expanded={false} onPress={openSection}>
      <Card>
        <Row gap="md">
          {leading}
          <Column fill>
            {heading}
            <Text variant="secondary" color="textMuted">
              {summary}
            </Text>
          </Column>
          <Icon name="chevron-down" />
        </Row>
      </Card>
    </Touchable>
  );
}
