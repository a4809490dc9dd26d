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
const OVERHANG = 1000;

const useStyles = createThemedStyles(({ colors }) => ({
  band: {
    position: 'absolute',
    top: -OVERHANG,
    alignSelf: 'center',
    height: OVERHANG + spacing.xxl * 2,
    backgroundColor: colors.band,
  },
}));
