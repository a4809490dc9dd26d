import type { ReactElement, ReactNode } from 'react';
import { Column } from '../../../components/common/Column';
import { Row } from '../../../components/common/Row';
import { Text } from '../../../components/common/Text';
import { describeKind } from '../../../components/Providers/describeProvider';
import { KindIcon } from '../../../components/Providers/KindIcon';
import { useIsNarrow } from '../../../hooks/useIsNarrow';
import type { PracticeDetail } from '../../../services/api/generated/api.schemas';

interface PracticeHeadingProps {
  practice: PracticeDetail;
  subtitle?: string;
  action?: ReactNode;
}

export function PracticeHeading({
  practice,
  subtitle = describeKind(practice),
  action,
}: PracticeHeadingProps): ReactElement {
  const isNarrow = useIsNarrow();
  return (
    <Row gap="md">
      {!isNarrow && <KindIcon kind={practice.kind} size={40} />}
      <Column fill align="flex-start">
        <Text variant="cardTitle">{practice.name}</Text>
        <Text variant="secondary" color="textMuted">
          {subtitle}
        </Text>
        {isNarrow && action}
      </Column>
      {!isNarrow && action}
    </Row>
  );
}
