import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useIsNarrow } from '../../hooks/useIsNarrow';
import { useTheme } from '../../styles/ThemeContext';
import type { Tone } from '../../styles/themes';
import { radius, spacing } from '../../styles/tokens';
import { Button, type ButtonProps } from './Button';
import { Column } from './Column';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

const DEFAULT_ICONS: Partial<Record<Tone, IconName>> = {
  danger: 'alert-circle',
  warning: 'warning',
  success: 'checkmark-circle',
};

interface NoticeProps {
  message: string;
  title?: string;
  tone?: Tone;
  icon?: IconName;
  action?: Omit<ButtonProps, 'variant' | 'style'>;
}

export function Notice({
  message,
  title,
  tone = 'neutral',
  icon,
  action,
}: NoticeProps): ReactElement {
  const { tints } = useTheme();
  const isNarrow = useIsNarrow();
  const isAlert = tone === 'danger';

  // Unlike a browser, a phone's screen reader does not speak an alert when it appears.
  useEffect(() => {
    if (isAlert) {
      AccessibilityInfo.announceForAccessibility(title ? `${title}. ${message}` : message);
    }
  }, [isAlert, title, message]);

  return (
    <View
      role={isAlert ? 'alert' : undefined}
      style={[styles.notice, { backgroundColor: tints[tone] }]}
    >
      {!isNarrow && (
        <Icon name={icon ?? DEFAULT_ICONS[tone] ?? 'information-circle'} color={tone} />
      )}
      <Column fill align="flex-start">
        {!!title && (
          <Text variant="label" weight="bold" color={tone}>
            {title}
          </Text>
        )}
        <Text variant="secondary" color={tone}>
          {message}
        </Text>
        {action && <Button {...action} variant="link" style={styles.action} />}
      </Column>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radius.control,
  },
  action: { justifyContent: 'flex-start', marginBottom: -spacing.sm },
});
