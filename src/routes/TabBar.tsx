import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '../components/common/Icon';
import { Text } from '../components/common/Text';
import { Touchable } from '../components/common/Touchable';
import { createThemedStyles } from '../styles/ThemeContext';
import { spacing } from '../styles/tokens';

const TABS = [
  { name: 'Providers', icon: 'people', labelKey: 'common.tabs.providers' },
  { name: 'Emergency', icon: 'medkit', labelKey: 'common.tabs.emergency' },
  { name: 'Diary', icon: 'book', labelKey: 'common.tabs.diary' },
  { name: 'More', icon: 'ellipsis-horizontal-circle', labelKey: 'common.tabs.more' },
] as const;

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {TABS.map(({ name, icon, labelKey }) => {
        const isSelected = state.routes[state.index]?.name === name;
        const color = isSelected ? 'primary' : 'textMuted';
        return (
          <Touchable
            key={name}
            role="tab"
            aria-label={t(labelKey)}
            aria-selected={isSelected}
            onPress={() => navigation.navigate(name)}
            style={styles.tab}
          >
            <Icon name={isSelected ? icon : `${icon}-outline`} color={color} size={24} />
            <Text
              variant="caption"
              weight={isSelected ? 'bold' : 'regular'}
              color={color}
              maxFontSizeMultiplier={1.2}
            >
              {t(labelKey)}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderTopColor: colors.divider,
    backgroundColor: colors.surface,
  },
  tab: { flex: 1, alignItems: 'center', gap: 2, paddingTop: spacing.sm, paddingBottom: 6 },
}));
