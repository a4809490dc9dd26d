import type { ReactElement } from 'react';
import { View, type ViewProps, type ViewStyle } from 'react-native';
import { spacing } from '../../styles/tokens';

interface ColumnProps extends ViewProps {
  gap?: keyof typeof spacing;
  align?: ViewStyle['alignItems'];
  /** Takes the remaining space of the parent. */
  fill?: boolean;
}

export function Column({ gap, align, fill = false, style, ...props }: ColumnProps): ReactElement {
  const layout: ViewStyle = { alignItems: align, gap: gap && spacing[gap] };
  return <View {...props} style={[layout, fill && { flex: 1 }, style]} />;
}
