import { Children, isValidElement, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Row } from './Row';

/** Buttons that share a line, or take a line each where their labels do not fit. */
export function ButtonRow({ children }: { children: ReactNode }): ReactElement {
  return (
    <Row wrap>
      {Children.toArray(children)
        .filter(isValidElement)
        .map(button => (
          <View key={button.key} style={styles.cell}>
            {button}
          </View>
        ))}
    </Row>
  );
}

const styles = StyleSheet.create({ cell: { flexGrow: 1, maxWidth: '100%' } });
