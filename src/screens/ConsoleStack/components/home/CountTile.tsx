import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '../../../../components/common/Card';
import type { IconName } from '../../../../components/common/Icon';
import { IconCircle } from '../../../../components/common/IconCircle';
import { Row } from '../../../../components/common/Row';
import { Text } from '../../../../components/common/Text';
import { Touchable } from '../../../../components/common/Touchable';
import type { Tone } from '../../../../styles/themes';
import { spacing } from '../../../../styles/tokens';

interface CountTileProps {
  icon: IconName;
  tone: Tone;
  count: number;
  label: string;
  onPress: () => void;
}

export function CountTile({ icon, tone, count, label, onPress }: CountTileProps): ReactElement {
  return (
    <Touchable aria-label={`${count} ${label}`} onPress={() => onPress()} style={styles.touchable}>
      <Card style={styles.card}>
        <Row justify="space-between">
          <Text variant="display">{count}</Text>
          <IconCircle icon={icon} tone={tone} size={36} />
        </Row>
        <Text variant="secondary" color="textMuted">
          {label}
        </Text>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  touchable: { flexGrow: 1 },
  card: { flexGrow: 1, gap: 0, paddingVertical: spacing.md },
});
