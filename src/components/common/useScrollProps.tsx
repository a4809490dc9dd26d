import { useState } from 'react';
import { RefreshControl, StyleSheet, type ScrollViewProps } from 'react-native';
import { useTheme } from '../../styles/ThemeContext';
import { MAX_CONTENT_WIDTH, spacing } from '../../styles/tokens';

export interface ScrollingScreenProps {
  hasBand?: boolean;
  /** Enables pull to refresh. The spinner shows until the promise settles. */
  onRefresh?: () => Promise<unknown>;
}

/** The props that the scroll view of `Screen` and the list of `ListScreen` share. */
export function useScrollProps(onRefresh?: ScrollingScreenProps['onRefresh']): ScrollViewProps {
  const { colors } = useTheme();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function refreshContent(): Promise<void> {
    setIsRefreshing(true);
    await Promise.allSettled([onRefresh?.()]);
    setIsRefreshing(false);
  }

  return {
    contentContainerStyle: styles.content,
    keyboardShouldPersistTaps: 'handled',
    refreshControl: onRefresh && (
      <RefreshControl
        refreshing={isRefreshing}
        onRefresh={refreshContent}
        tintColor={colors.text}
        colors={[colors.band]}
        style={styles.refreshControl}
      />
    ),
  };
}

const styles = StyleSheet.create({
  // iOS draws the spinner behind the content, where the band would cover it.
  refreshControl: { zIndex: 1 },
  content: {
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: 'center',
    padding: spacing.lg,
    paddingBottom: spacing.xl,
  },
});
