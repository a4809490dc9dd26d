import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';
import { useFormatter } from '../../hooks/useFormatter';
import { useIsNarrow } from '../../hooks/useIsNarrow';
import type { SlotDay } from '../../services/api/generated/api.schemas';
import { createThemedStyles } from '../../styles/ThemeContext';
import { radius, spacing } from '../../styles/tokens';

interface DayTileProps {
  day: SlotDay;
  isSelected: boolean;
  isFull: boolean;
  isCountKnown: boolean;
  onPress: () => void;
}

export function DayTile({
  day,
  isSelected,
  isFull,
  isCountKnown,
  onPress,
}: DayTileProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const styles = useStyles();
  const isNarrow = useIsNarrow();
  const countText = isFull
    ? t('reception.booking.full')
    : t('reception.booking.freeCount', { count: day.freeCount });
  const availability = isCountKnown ? countText : '–';
  const color = isSelected ? 'onPrimary' : 'text';
  return (
    <Touchable
      role="radio"
      aria-label={`${formatDate(day.date, 'weekdayDayMonth')}, ${availability}`}
      aria-checked={isSelected}
      disabled={isFull}
      onPress={() => onPress()}
      style={[styles.tile, isNarrow && styles.wideTile, isSelected && styles.selected]}
    >
      <Text variant="caption" color={color}>
        {formatDate(day.date, 'weekday')}
      </Text>
      <Text variant="heading" color={color}>
        {Number(day.date.slice(8))}
      </Text>
      <Text variant="caption" weight="semibold" color={color}>
        {availability}
      </Text>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors, cardShadow }) => ({
  tile: {
    minWidth: 62,
    alignItems: 'center',
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.sm,
    borderRadius: radius.card,
    backgroundColor: colors.surface,
    boxShadow: cardShadow,
  },
  wideTile: { minWidth: 92 },
  selected: { backgroundColor: colors.primary },
}));
