import { useRef, type ComponentRef, type ReactElement } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, type LayoutRectangle } from 'react-native';
import { spacing } from '../../styles/tokens';
import { Chip, type ChipProps } from './Chip';
import type { Option } from './option';
import { Row } from './Row';

interface ChipGroupProps<Value> {
  label: string;
  options: Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  /** Chips wrap inside a card, and scroll from edge to edge on the screen. */
  container?: ChipProps['container'];
}

export function ChipGroup<Value>({
  label,
  options,
  value,
  onChange,
  container = 'card',
}: ChipGroupProps<Value>): ReactElement {
  const scrollViewRef = useRef<ComponentRef<typeof ScrollView>>(null);
  const { width: windowWidth } = useWindowDimensions();

  // The initial selection may lie beyond the edge of the screen.
  function scrollToChip({ x, width }: LayoutRectangle): void {
    const overflow = x + width + 2 * spacing.lg - windowWidth;
    if (overflow > 0) {
      scrollViewRef.current?.scrollTo({ x: overflow, animated: false });
    }
  }

  const chips = (
    <Row role="radiogroup" aria-label={label} wrap={container === 'card'}>
      {options.map(option => (
        <Chip
          key={String(option.value)}
          label={option.label}
          container={container}
          maxWidth={container === 'screen' ? windowWidth - 2 * spacing.lg : undefined}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
          onLayout={({ nativeEvent }) => {
            if (option.value === value) {
              scrollToChip(nativeEvent.layout);
            }
          }}
        />
      ))}
    </Row>
  );
  if (container === 'card') {
    return chips;
  }
  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
      contentContainerStyle={styles.scrollContent}
    >
      {chips}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0, marginHorizontal: -spacing.lg },
  scrollContent: { paddingHorizontal: spacing.lg },
});
