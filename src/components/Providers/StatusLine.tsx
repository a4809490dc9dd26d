import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useFormatter } from '../../hooks/useFormatter';
import { useNow } from '../../hooks/useNow';
import type { OpenStatus } from '../../shared/domain/practice/openStatus';
import { spacing } from '../../styles/tokens';
import { Row } from '../common/Row';
import { Text } from '../common/Text';
import { describeNextChange } from './describeProvider';
import { StatusBadge } from './StatusBadge';

interface StatusLineProps {
  status: OpenStatus;
  /** Further badges. */
  children?: ReactNode;
}

/** The status badge with the next opening or closing time. */
export function StatusLine({ status, children }: StatusLineProps): ReactElement {
  const formatter = useFormatter();
  const now = useNow();
  const nextChange = status.coverName ? '' : describeNextChange(status, now, formatter);
  return (
    <Row wrap style={styles.line}>
      <StatusBadge status={status} />
      {nextChange !== '' && (
        <Text variant="caption" color="textMuted">
          {nextChange}
        </Text>
      )}
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({ line: { marginTop: spacing.xs, rowGap: spacing.xs } });
