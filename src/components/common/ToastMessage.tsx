import type { ReactElement } from 'react';
import type { ToastConfigParams } from 'react-native-toast-message';
import { createThemedStyles } from '../../styles/ThemeContext';
import { MAX_CONTENT_WIDTH, MIN_TOUCH_SIZE, radius, spacing } from '../../styles/tokens';
import { Icon } from './Icon';
import { Row } from './Row';
import { Text } from './Text';
import type { ToastAction } from './toast';
import { Touchable } from './Touchable';

type ToastProps = ToastConfigParams<{ action?: ToastAction }>;

function ToastMessage({
  type,
  text1,
  props: { action },
  isVisible,
  hide,
}: ToastProps): ReactElement | null {
  const styles = useStyles();
  if (!isVisible) {
    return null;
  }
  const isError = type === 'error';
  const color = isError ? 'onEmergency' : 'surface';
  return (
    <Row role="status" style={[styles.toast, isError && styles.error]}>
      <Icon name={isError ? 'alert-circle' : 'checkmark-circle'} color={color} />
      <Row wrap justify="space-between" style={styles.content}>
        <Text variant="label" color={color}>
          {text1}
        </Text>
        {action && (
          <Touchable
            style={styles.action}
            onPress={() => {
              hide();
              action.onPress();
            }}
          >
            <Text weight="bold" color={color} style={styles.actionLabel}>
              {action.label}
            </Text>
          </Touchable>
        )}
      </Row>
    </Row>
  );
}

const renderToast = (props: ToastProps): ReactElement => <ToastMessage {...props} />;
export const toastConfig = { success: renderToast, error: renderToast };

const useStyles = createThemedStyles(({ colors }) => ({
  toast: {
    width: '92%',
    maxWidth: MAX_CONTENT_WIDTH,
    minHeight: 52,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radius.card,
    backgroundColor: colors.text,
  },
  error: { backgroundColor: colors.emergency },
  content: { flex: 1 },
  action: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center', marginVertical: -spacing.xs },
  actionLabel: { textDecorationLine: 'underline' },
}));
