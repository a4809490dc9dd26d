import type { ReactElement } from 'react';
import { Card } from '../../../components/common/Card';
import { Column } from '../../../components/common/Column';
import { Row } from '../../../components/common/Row';
import { Text } from '../../../components/common/Text';
import { Touchable } from '../../../components/common/Touchable';
import { describeKind } from '../../../components/Providers/describeProvider';
import { KindIcon } from '../../../components/Providers/KindIcon';
import { StatusLine } from '../../../components/Providers/StatusLine';
import { useIsNarrow } from '../../../hooks/useIsNarrow';
import { formatAddress, type Provider } from '../../../shared/domain/practice/provider';
import { spacing } from '../../../styles/tokens';
import { usePracticeNavigation } from '../hooks/usePracticeNavigation';
import { ActionBar } from './ActionBar';

interface SummaryCardProps {
  provider: Provider;
  isConnected: boolean;
}

export function SummaryCard({ provider, isConnected }: SummaryCardProps): ReactElement {
  const openPractice = usePracticeNavigation();
  const isNarrow = useIsNarrow();
  const { details, status, absence } = provider;
  const cover = absence?.cover;
  const statusLine = <StatusLine status={status} />;
  return (
    <Card>
      <Row gap="md" align="flex-start">
        {!isNarrow && <KindIcon kind={details.kind} size={52} />}
        <Column fill>
          <Text role="heading" variant={isNarrow ? 'cardTitle' : 'screenTitle'}>
            {details.name}
          </Text>
          <Text variant="secondary" color="textMuted">
            {[describeKind(details), formatAddress(details)].filter(Boolean).join('\n')}
          </Text>
          {cover ? (
            <Touchable hitSlop={spacing.md} onPress={() => openPractice(cover.id)}>
              {statusLine}
            </Touchable>
          ) : (
            statusLine
          )}
        </Column>
      </Row>
      <ActionBar provider={provider} isConnected={isConnected} />
    </Card>
  );
}
