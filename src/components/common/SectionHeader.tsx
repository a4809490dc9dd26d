import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '../../styles/tokens';
import { Button, type ButtonProps } from './Button';
import { Row } from './Row';
import { Text } from './Text';

interface SectionHeaderProps {
  title: string;
  action?: Omit<ButtonProps, 'variant' | 'style'>;
}

export function SectionHeader({ title, action }: SectionHeaderProps): ReactElement {
  return (
    <Row wrap justify="space-between" style={styles.header}>
      <Text role="heading" weight="bold">
        {title}
      </Text>
      {action && <Button {...action} variant="link" style={styles.action} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { marginTop: spacing.xs, marginBottom: -spacing.xs, paddingHorizontal: 2 },
  // Keeps the touch target at full size without making the header taller.
  action: { marginVertical: -spacing.sm },
});
