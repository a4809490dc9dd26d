import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles } from '../../styles/ThemeContext';
import { spacing } from '../../styles/tokens';
import { IconButton } from './IconButton';
import { Row } from './Row';
import { Text } from './Text';

interface ScreenHeaderProps {
  title: string;
  isTab: boolean;
  actions?: ReactNode;
}

export function ScreenHeader({ title, isTab, actions }: ScreenHeaderProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  return (
    <View testID="screen-header" style={[styles.header, { paddingTop: insets.top }]}>
      <Row gap="xs" style={[styles.bar, !isTab && styles.barWithBack]}>
        {!isTab && (
          <IconButton icon="chevron-back" label={t('common.back')} onPress={navigation.goBack} />
        )}
        <Text
          role="heading"
          variant={isTab ? 'tabTitle' : 'screenTitle'}
          maxFontSizeMultiplier={1.4}
          numberOfLines={2}
          style={styles.title}
        >
          {title}
        </Text>
        {actions}
      </Row>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  header: { backgroundColor: colors.surface },
  bar: {
    minHeight: 56,
    paddingLeft: spacing.lg,
    paddingRight: spacing.md,
    paddingVertical: spacing.xs,
  },
  barWithBack: { paddingLeft: spacing.xs },
  title: { flexGrow: 1, minWidth: 0 },
}));
