import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsNarrow } from '../../hooks/useIsNarrow';
import type { ColorName } from '../../styles/themes';
import { CONTROL_HEIGHT, spacing, type FontWeight, type TextVariant } from '../../styles/tokens';
import { Column } from './Column';
import { Icon } from './Icon';
import { Row } from './Row';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ListRowProps {
  /** A small label above the title. */
  caption?: string;
  title: string;
  titleVariant?: TextVariant;
  titleWeight?: FontWeight;
  titleColor?: ColorName;
  subtitle?: string;
  /** A short summary at the end of the row. */
  value?: string;
  /** A decorative icon or avatar. A narrow layout gives its space to the text. */
  leading?: ReactNode;
  /** Controls with their own touch targets; they replace the chevron. */
  trailing?: ReactNode;
  hasChevron?: boolean;
  /** Further lines below the subtitle. */
  children?: ReactNode;
  onPress?: () => void;
}

export function ListRow({
  caption,
  title,
  titleVariant,
  titleWeight = 'semibold',
  titleColor,
  subtitle,
  value,
  leading,
  trailing,
  hasChevron = !trailing,
  children,
  onPress,
}: ListRowProps): ReactElement {
  const isNarrow = useIsNarrow();
  const content = (
    <>
      {!isNarrow && leading}
      <Column fill>
        {!!caption && (
          <Text variant="caption" color="textMuted">
            {caption}
          </Text>
        )}
        <Row wrap justify="space-between" style={styles.titleLine}>
          <Text variant={titleVariant} weight={titleWeight} color={titleColor}>
            {title}
          </Text>
          {!!value && (
            <Text variant="secondary" color="textMuted">
              {value}
            </Text>
          )}
        </Row>
        {!!subtitle && (
          <Text variant="secondary" color="textMuted">
            {subtitle}
          </Text>
        )}
        {children}
      </Column>
      {onPress && hasChevron && <Icon name="chevron-forward" size={18} color="textMuted" />}
    </>
  );
  return (
    <Row>
      {onPress ? (
        <Touchable onPress={() => onPress()} style={styles.content}>
          {content}
        </Touchable>
      ) : (
        <View style={styles.content}>{content}</View>
      )}
      {trailing}
    </Row>
  );
}

const styles = StyleSheet.create({
  content: {
    flex: 1,
    minHeight: CONTROL_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
  titleLine: { rowGap: 0 },
});
