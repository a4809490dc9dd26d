import { useEffect, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { useDevice } from '../../services/device/DeviceContext';
import { createThemedStyles } from '../../styles/ThemeContext';
import { MAX_CONTENT_WIDTH, spacing } from '../../styles/tokens';
import { Button } from '../common/Button';
import { EmptyState } from '../common/EmptyState';
import { Illustration } from '../common/Illustration';
import { ToastHost } from '../common/ToastHost';
import { EmergencyCallButtons } from '../Emergency/EmergencyCallButtons';

interface FailureScreenProps {
  title: string;
  message: string;
  onRetry: () => void;
  /** Further ways out, below Retry. */
  children?: ReactNode;
}

/** Replaces the whole app when it cannot run, and keeps the emergency numbers within reach. */
export function FailureScreen({
  title,
  message,
  onRetry,
  children,
}: FailureScreenProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const device = useDevice();
  useEffect(() => void device.hideSplashScreen(), [device]);
  return (
    <SafeAreaView style={styles.screen}>
      <View style={styles.screen}>
        <ScrollView contentContainerStyle={styles.content}>
          <EmergencyCallButtons />
          <EmptyState
            illustration={<Illustration icon="warning" tone="warning" />}
            title={title}
            message={message}
          >
            <Button label={t('common.retry')} icon="refresh" onPress={onRetry} />
            {children}
          </EmptyState>
        </ScrollView>
        <ToastHost />
      </View>
    </SafeAreaView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  content: {
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: 'center',
    gap: spacing.md,
    padding: spacing.lg,
  },
}));
