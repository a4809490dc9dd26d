import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Ellipse, Path, Rect } from 'react-native-svg';
import { useTheme } from '../../styles/ThemeContext';
import type { Tone } from '../../styles/themes';
import { Icon, type IconName } from './Icon';

interface IllustrationProps {
  icon: IconName;
  tone?: Tone;
}

const WIDTH = 200;
const HEIGHT = 132;

/** An index card with `icon` on its badge. */
export function Illustration({ icon, tone = 'primary' }: IllustrationProps): ReactElement {
  const { colors, tints } = useTheme();
  return (
    <View aria-hidden style={styles.frame}>
      <Svg width={WIDTH} height={HEIGHT}>
        <Ellipse cx={100} cy={68} rx={96} ry={60} fill={tints[tone]} />
        <Rect
          x={54}
          y={20}
          width={82}
          height={100}
          rx={10}
          fill={colors.surface}
          stroke={colors[tone]}
          strokeWidth={3}
        />
        <Rect x={78} y={12} width={34} height={16} rx={6} fill={colors[tone]} />
        <Path
          d="M70 50h50M70 68h36M70 86h28"
          stroke={colors.divider}
          strokeWidth={7}
          strokeLinecap="round"
        />
        <Path
          d="M26 44v12M20 50h12M166 34v8M162 38h8"
          stroke={colors[tone]}
          strokeOpacity={0.45}
          strokeWidth={3}
          strokeLinecap="round"
        />
        <Circle
          cx={138}
          cy={94}
          r={29}
          fill={colors[tone]}
          stroke={colors.surface}
          strokeWidth={4}
        />
      </Svg>
      <View style={styles.badge}>
        <Icon name={icon} size={28} color="surface" />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { width: WIDTH, height: HEIGHT },
  badge: {
    position: 'absolute',
    left: 110,
    top: 66,
    width: 56,
    height: 56,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
