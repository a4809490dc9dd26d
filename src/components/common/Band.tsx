import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { createThemedStyles } from '../../styles/ThemeContext';
import { spacing } from '../../styles/tokens';

/** The teal band that a screen's first card overlaps. It scrolls with the content. */
export function Band(): ReactElement {
  const styles = useStyles();
  const { width } = useWindowDimensions();
  return <View style={[styles.band, { width }]} />;
}

// The band extends above the content, so that it also fills an overscroll.
const OVERSCROLL_HEIGHT = 1000;

const useStyles = createThemedStyles(({ colors }) => ({
  band: {
    position: 'absolute',
    top: -OVERSCROLL_HEIGHT,
    alignSelf: 'center',
    height: OVERSCROLL_HEIGHT + spacing.xxl * 2,
    backgroundColor: colors.band,
  },
}));
