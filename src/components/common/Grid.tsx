import { Children, isValidElement, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsNarrow } from '../../hooks/useIsNarrow';
import { Row } from './Row';

/** Two columns of equal width, or one in a narrow layout. */
export function Grid({ children }: { children: ReactNode }): ReactElement {
  const isNarrow = useIsNarrow();
  return (
    <Row wrap gap="md" align="stretch">
      {Children.toArray(children)
        .filter(isValidElement)
        .map(cell => (
          <View key={cell.key} style={isNarrow ? styles.fullCell : styles.halfCell}>
            {cell}
          </View>
        ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  halfCell: { flexGrow: 1, width: '45%' },
  fullCell: { width: '100%' },
});
