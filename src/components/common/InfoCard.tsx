import type { ReactElement, ReactNode } from 'react';
import { Card } from './Card';
import type { IconName } from './Icon';
import { IconCircle } from './IconCircle';
import { Row } from './Row';
import { Text } from './Text';
import { useIsNarrow } from '../../hooks/useIsNarrow';

interface InfoCardProps {
  icon: IconName;
  title: string;
  text: string;
  children?: ReactNode;
}

export function InfoCard({ icon, title, text, children }: InfoCardProps): ReactElement {
  const isNarrow = useIsNarrow();
  return (
    <Card>
      <Row gap="md">
        {!isNarrow && <IconCircle icon={icon} />}
        <Text role="heading" variant="cardTitle">
          {title}
        </Text>
      </Row>
      <Text color="textMuted">{text}</Text>
      {children}
    </Card>
  );
}
