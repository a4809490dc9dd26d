import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createThemedStyles } from '../../styles/ThemeContext';
import { spacing } from '../../styles/tokens';

/** The teal band that a screen's first card overlaps. It scrolls with the content. */
export function Band(): ReactElement {
  const styles = useStyles();
  return <View style={styles.band} />;
}

// The band extends past the content, so that it also fills a tablet and an overscroll.
const OVERHANG = 1000;

const useStyles = createThemedStyles(({ colors }) => ({
  band: {
    position: 'absolute',
    top: -OVERHANG,
    left: -OVERHANG,
    right: -OVERHANG,
    height: OVERHANG + spacing.xxl * 2,
    backgroundColor: colors.band,
  },
}));
