import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Ellipse, Path, Rect } from 'react-native-svg';
import { useTheme } from '../../../styles/ThemeContext';

/** A practice building with a clock. */
export function PracticeIllustration(): ReactElement {
  const { colors, tints } = useTheme();
  const line = { strokeWidth: 3, strokeLinecap: 'round', strokeLinejoin: 'round' } as const;
  return (
    <View aria-hidden>
      <Svg width={224} height={160}>
        <Ellipse cx={112} cy={82} rx={110} ry={70} fill={colors.tint} />
        <Circle cx={36} cy={118} r={14} fill={colors.band} fillOpacity={0.45} />
        <Path d="M36 140v-20" stroke={colors.primary} {...line} />
        <Path
          d="M56 140V58a10 10 0 0 1 10-10h100a10 10 0 0 1 10 10v82z"
          fill={colors.surface}
          stroke={colors.primary}
          {...line}
        />
        <Rect x={71} y={84} width={22} height={22} rx={5} fill={colors.tint} />
        <Rect x={139} y={84} width={22} height={22} rx={5} fill={colors.tint} />
        <Path d="M102 140v-36a6 6 0 0 1 6-6h16a6 6 0 0 1 6 6v36z" fill={colors.primary} />
        <Circle cx={124} cy={121} r={2} fill={colors.surface} />
        <Path d="M22 140h180" stroke={colors.primary} {...line} />
        <Rect x={92} y={20} width={48} height={46} rx={11} fill={colors.band} />
        <Path d="M116 32v22M105 43h22" stroke={colors.onEmergency} {...line} strokeWidth={7} />
        <Circle cx={180} cy={56} r={21} fill={tints.warning} stroke={colors.warning} {...line} />
        <Path d="M180 44v12l8 5" fill="none" stroke={colors.warning} {...line} />
      </Svg>
    </View>
  );
}
