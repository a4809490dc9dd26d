import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsNarrow } from '../../hooks/useIsNarrow';
import { spacing } from '../../styles/tokens';
import { CallButton } from './CallButton';
import { ListRow } from './ListRow';

interface CallableRowProps extends Omit<ComponentProps<typeof ListRow>, 'trailing'> {
  phoneNumber: string | null;
  /** Whom the button calls, if that is not `title`. */
  calleeName?: string;
}

/** A narrow layout puts the button below the text, so that names and numbers stay whole. */
export function CallableRow({
  phoneNumber,
  calleeName,
  ...rowProps
}: CallableRowProps): ReactElement {
  const isNarrow = useIsNarrow();
  if (!phoneNumber) {
    return <ListRow {...rowProps} />;
  }
  const button = (
    <CallButton name={calleeName ?? rowProps.title} phoneNumber={phoneNumber} isWide={isNarrow} />
  );
  return isNarrow ? (
    <View style={styles.stack}>
      <ListRow {...rowProps} hasChevron={false} />
      {button}
    </View>
  ) : (
    <ListRow {...rowProps} trailing={button} />
  );
}

const styles = StyleSheet.create({ stack: { paddingBottom: spacing.md } });
