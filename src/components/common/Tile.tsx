import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { ColorName, Tone } from '../../styles/themes';
import { spacing } from '../../styles/tokens';
import { Card } from './Card';
import { Column } from './Column';
import type { IconName } from './Icon';
import { IconCircle } from './IconCircle';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface TileProps {
  icon: IconName;
  tone: Tone;
  title: string;
  summary: string;
  /** Highlights a summary that needs attention. */
  summaryColor?: ColorName;
  onPress: () => void;
}

export function Tile({
  icon,
  tone,
  title,
  summary,
  summaryColor,
  onPress,
}: TileProps): ReactElement {
  return (
    <Touchable onPress={() => onPress()} style={styles.touchable}>
      <Card style={styles.card}>
        <IconCircle icon={icon} tone={tone} size={36} />
        <Column>
          <Text variant="cardTitle">{title}</Text>
          <Text
            variant="caption"
            color={summaryColor ?? 'textMuted'}
            weight={summaryColor && 'bold'}
          >
            {summary}
          </Text>
        </Column>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  touchable: { flexGrow: 1 },
  card: { flexGrow: 1, padding: 14, gap: spacing.sm },
});
