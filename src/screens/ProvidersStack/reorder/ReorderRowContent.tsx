import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Column } from '../../../components/common/Column';
import { IconButton } from '../../../components/common/IconButton';
import { Text } from '../../../components/common/Text';
import { useIsNarrow } from '../../../hooks/useIsNarrow';
import type { SavedProvider } from '../../../shared/domain/diary/savedProvider';
import { spacing } from '../../../styles/tokens';

interface ReorderRowContentProps {
  provider: SavedProvider;
  isFirst: boolean;
  isLast: boolean;
  onMove: (indexOffset: number) => void;
}

/** The arrows reorder without a drag, for screen readers and unsteady hands. */
export function ReorderRowContent({
  provider: { name, kind },
  isFirst,
  isLast,
  onMove,
}: ReorderRowContentProps): ReactElement {
  const { t } = useTranslation();
  const isNarrow = useIsNarrow();
  return (
    <>
      <Column fill style={styles.text}>
        <Text
          variant={isNarrow ? 'caption' : 'body'}
          weight="bold"
          numberOfLines={isNarrow ? 3 : 2}
        >
          {name}
        </Text>
        {!isNarrow && (
          <Text variant="secondary" color="textMuted">
            {t(`providers.kinds.${kind}`)}
          </Text>
        )}
      </Column>
      <View style={!isNarrow && styles.arrows}>
        <IconButton
          icon="arrow-up"
          color={isFirst ? 'inputBorder' : 'primary'}
          label={t('providers.reorder.moveUp', { name })}
          disabled={isFirst}
          onPress={() => onMove(-1)}
        />
        <IconButton
          icon="arrow-down"
          color={isLast ? 'inputBorder' : 'primary'}
          label={t('providers.reorder.moveDown', { name })}
          disabled={isLast}
          onPress={() => onMove(1)}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  text: { paddingVertical: spacing.md },
  arrows: { flexDirection: 'row' },
});
