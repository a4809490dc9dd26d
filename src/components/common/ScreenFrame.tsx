import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext, type ReactElement, type ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles } from '../../styles/ThemeContext';
import { MAX_CONTENT_WIDTH, spacing } from '../../styles/tokens';
import { ScreenHeader } from './ScreenHeader';
import { ToastHost } from './ToastHost';

export interface ScreenFrameProps {
  title: string;
  headerActions?: ReactNode;
  /** The primary action. It stays above the keyboard and the home indicator. */
  footer?: ReactNode;
  children: ReactNode;
}

/** The header, background and footer of every screen, around content that scrolls by itself. */
export function ScreenFrame({
  title,
  headerActions,
  footer,
  children,
}: ScreenFrameProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isTab = useContext(BottomTabBarHeightContext) !== undefined;
  const safeArea = {
    paddingLeft: insets.left,
    paddingRight: insets.right,
    paddingBottom: isTab ? 0 : insets.bottom,
  };
  return (
    <View style={[styles.screen, !!footer && styles.screenWithFooter, safeArea]}>
      {/* Android draws edge to edge and does not resize the window, so both platforms pad. */}
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <ScreenHeader title={title} isTab={isTab} actions={headerActions} />
        <View style={styles.screen}>
          {children}
          <ToastHost />
        </View>
        {!!footer && (
          <ScrollView
            alwaysBounceVertical={false}
            keyboardShouldPersistTaps="handled"
            style={styles.footerViewport}
            contentContainerStyle={styles.footer}
          >
            {footer}
          </ScrollView>
        )}
      </KeyboardAvoidingView>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  screenWithFooter: { backgroundColor: colors.surface },
  fill: { flex: 1 },
  // Scrolls only if large text and the keyboard leave less height than the footer needs.
  footerViewport: { flexGrow: 0 },
  footer: {
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
}));
