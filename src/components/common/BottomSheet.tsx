import { useContext, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Modal, Pressable, ScrollView, StyleSheet } from 'react-native';
import Animated, { SlideInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsScreenFocused } from '../../hooks/useIsScreenFocused';
import { createThemedStyles } from '../../styles/ThemeContext';
import { MAX_CONTENT_WIDTH, radius, spacing } from '../../styles/tokens';
import { LockStatusContext } from '../AppLock/LockStatusContext';
import { IconButton } from './IconButton';
import { Row } from './Row';
import { Text } from './Text';
import { ToastHost } from './ToastHost';

interface BottomSheetProps {
  title: string;
  onClose: () => void;
  children: ReactNode;
}

/**
 * Open while it is mounted. iOS presents one modal at a time, so close it before opening another.
 * It hides, and unmounts `children`, while the app is locked or another screen is in front, so their
 * state belongs in the component that renders the sheet.
 */
export function BottomSheet({ title, onClose, children }: BottomSheetProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const lockStatus = useContext(LockStatusContext);
  const isScreenFocused = useIsScreenFocused();
  return (
    <Modal
      visible={isScreenFocused && lockStatus !== 'locked'}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      // The default is portrait, on an iPad too.
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      aria-label={title}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView
        behavior="padding"
        onAccessibilityEscape={onClose}
        style={[
          styles.backdrop,
          lockStatus === 'covered' && styles.covered,
          { paddingTop: insets.top + spacing.xxl },
        ]}
      >
        <Pressable
          accessible={false}
          tabIndex={-1}
          onPress={onClose}
          style={StyleSheet.absoluteFill}
        />
        <Animated.View entering={SlideInDown.duration(200)} style={styles.sheet}>
          <Row justify="space-between" style={styles.header}>
            <Text role="heading" variant="screenTitle">
              {title}
            </Text>
            <IconButton icon="close" label={t('common.close')} onPress={onClose} />
          </Row>
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + spacing.lg }]}
          >
            {children}
          </ScrollView>
        </Animated.View>
        <ToastHost isInSheet />
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  backdrop: { flex: 1, justifyContent: 'flex-end', backgroundColor: colors.backdrop },
  covered: { opacity: 0 },
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: 'center',
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.surface,
  },
  header: {
    paddingLeft: spacing.lg,
    paddingRight: spacing.sm,
    paddingTop: spacing.md,
    paddingBottom: spacing.xs,
  },
  content: { gap: spacing.md, paddingHorizontal: spacing.lg },
}));
