import type { ReactElement, ReactNode } from 'react';
import { Column } from '../common/Column';
import type { IconName } from '../common/Icon';
import { IconCircle } from '../common/IconCircle';
import { Row } from '../common/Row';
import { Text } from '../common/Text';
import { useIsNarrow } from '../../hooks/useIsNarrow';
import type { Tone } from '../../styles/themes';

interface RecordHeadingProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  badge: ReactNode;
  lines: string[];
}

/** The top of a request's or a booking's card. */
export function RecordHeading({
  icon,
  tone,
  title,
  badge,
  lines,
}: RecordHeadingProps): ReactElement {
  const isNarrow = useIsNarrow();
  return (
    <Row gap="md" align="flex-start">
      {!isNarrow && <IconCircle icon={icon} tone={tone} />}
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
