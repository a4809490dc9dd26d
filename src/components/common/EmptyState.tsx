import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../styles/tokens';
import { Card } from './Card';
import { IllustratedHeading, type IllustratedHeadingProps } from './IllustratedHeading';

interface EmptyStateProps extends IllustratedHeadingProps {
  /** The buttons that say what to do next. */
  children?: ReactNode;
}

export function EmptyState({ children, ...headingProps }: EmptyStateProps): ReactElement {
  return (
    <Card style={styles.card}>
      <View style={!!children && styles.textAboveButtons}>
        <IllustratedHeading {...headingProps} />
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.xl },
  textAboveButtons: { marginBottom: spacing.sm },
});
