import type { ReactElement, ReactNode } from 'react';
import { Column } from '../../../components/common/Column';
import type { IconName } from '../../../components/common/Icon';
import { IconCircle } from '../../../components/common/IconCircle';
import { Row } from '../../../components/common/Row';
import { Text } from '../../../components/common/Text';
import { useIsNarrow } from '../../../hooks/useIsNarrow';

interface RecordHeadingProps {
  icon: IconName;
  title: string;
  badge: ReactNode;
  lines: string[];
}

/** The top of a request's or a booking's card. */
export function RecordHeading({ icon, title, badge, lines }: RecordHeadingProps): ReactElement {
  const isNarrow = useIsNarrow();
  return (
    <Row gap="md" align="flex-start">
      {!isNarrow && <IconCircle icon={icon} />}
      <Column fill>
        <Row wrap gap="xs" justify="space-between">
          <Text role="heading" variant="cardTitle">
            {title}
          </Text>
          {badge}
        </Row>
        <Text variant="secondary" color="textMuted">
          {lines.join('\n')}
        </Text>
      </Column>
    </Row>
  );
}
