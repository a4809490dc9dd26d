import type { ReactElement, ReactNode } from 'react';
import { FlatList, View } from 'react-native';
import { createThemedStyles } from '../../styles/ThemeContext';
import { radius, spacing } from '../../styles/tokens';
import { Band } from './Band';
import { Column } from './Column';
import { Divider } from './Divider';
import { ScreenFrame, type ScreenFrameProps } from './ScreenFrame';
import { SectionHeader } from './SectionHeader';
import { useScrollProps, type ScrollingScreenProps } from './useScrollProps';

export interface ListScreenProps<Item>
  extends Omit<ScreenFrameProps, 'children'>, ScrollingScreenProps {
  items: readonly Item[];
  renderItem: (item: Item) => ReactElement;
  /** `cards`: each item draws its own card. `rows`: the items of a section share one card. */
  layout?: 'cards' | 'rows';
  /** Consecutive items with the same title form a section. */
  getSectionTitle?: (item: Item) => string;
  listHeader?: ReactNode;
  listFooter?: ReactNode;
  /** The loading, empty or error state, shown while there are no items. */
  placeholder?: ReactElement;
  onEndReached?: () => void;
}

/** A screen with a virtualised list. */
export function ListScreen<Item extends { id: string }>({
  items,
  renderItem,
  layout = 'cards',
  getSectionTitle = () => '',
  listHeader,
  listFooter,
  placeholder,
  onEndReached,
  hasBand = false,
  onRefresh,
  ...frameProps
}: ListScreenProps<Item>): ReactElement {
  const styles = useStyles();
  const scrollProps = useScrollProps(onRefresh);

  function renderCell({ item, index }: { item: Item; index: number }): ReactElement {
    const sectionTitle = getSectionTitle(item);
    const isInSection = (other?: Item): boolean =>
      other !== undefined && getSectionTitle(other) === sectionTitle;
    const isFirst = !isInSection(items[index - 1]);
    const isLast = !isInSection(items[index + 1]);
    return (
      <Column gap="md">
        {isFirst && sectionTitle !== '' && <SectionHeader title={sectionTitle} />}
        {layout === 'cards' ? (
          <View style={styles.block}>{renderItem(item)}</View>
        ) : (
          <View style={[styles.row, isFirst && styles.firstRow, isLast && styles.lastRow]}>
            {renderItem(item)}
            {!isLast && <Divider />}
          </View>
        )}
      </Column>
    );
  }

  return (
    <ScreenFrame {...frameProps}>
      <FlatList
        {...scrollProps}
        tabIndex={0}
        data={items}
        keyExtractor={item => item.id}
        renderItem={renderCell}
        onEndReached={onEndReached}
        keyboardDismissMode="on-drag"
        // Android would clip the band and the card shadows, which extend past their cells.
        removeClippedSubviews={false}
        ListHeaderComponent={
          <>
            {hasBand && <Band />}
            {!!listHeader && (
              <Column gap="md" style={styles.block}>
                {listHeader}
              </Column>
            )}
          </>
        }
        ListEmptyComponent={placeholder && <View style={styles.block}>{placeholder}</View>}
        ListFooterComponent={<Column gap="md">{listFooter}</Column>}
      />
    </ScreenFrame>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  block: { marginBottom: spacing.md },
  row: { paddingHorizontal: spacing.lg, backgroundColor: colors.surface },
  firstRow: { borderTopLeftRadius: radius.card, borderTopRightRadius: radius.card },
  lastRow: {
    borderBottomLeftRadius: radius.card,
    borderBottomRightRadius: radius.card,
    marginBottom: spacing.md,
  },
}));
