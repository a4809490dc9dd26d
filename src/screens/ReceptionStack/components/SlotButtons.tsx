import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from '../../../components/common/Text';
import { Touchable } from '../../../components/common/Touchable';
import { useFormatter } from '../../../hooks/useFormatter';
import { useIsNarrow } from '../../../hooks/useIsNarrow';
import type { SlotResponse } from '../../../services/api/generated/api.schemas';
import { createThemedStyles } from '../../../styles/ThemeContext';
import { MIN_TOUCH_SIZE, radius, spacing } from '../../../styles/tokens';

interface SlotButtonsProps {
  label: string;
  slots: SlotResponse[];
  selectedId: string | undefined;
  onSelect: (slot: SlotResponse) => void;
}

export function SlotButtons({
  label,
  slots,
  selectedId,
  onSelect,
}: SlotButtonsProps): ReactElement {
  const { formatTime } = useFormatter();
  const styles = useStyles();
  const width = useIsNarrow() ? '50%' : '25%';
  return (
    <View role="radiogroup" aria-label={label} style={styles.grid}>
      {slots.map(slot => {
        const isSelected = slot.id === selectedId;
        return (
          <View key={slot.id} style={[styles.cell, { width }]}>
            <Touchable
              role="radio"
              aria-checked={isSelected}
              onPress={() => onSelect(slot)}
              style={[styles.button, isSelected && styles.selected]}
            >
              <Text weight="bold" color={isSelected ? 'onPrimary' : 'primary'}>
                {formatTime(slot.start, 'berlin')}
              </Text>
            </Touchable>
          </View>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.xs },
  cell: { padding: spacing.xs },
  button: {
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: spacing.xs,
    borderRadius: radius.control,
    backgroundColor: colors.tint,
  },
  selected: { backgroundColor: colors.primary },
}));
