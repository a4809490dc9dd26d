import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormatter } from '../../hooks/useFormatter';
import { useNow } from '../../hooks/useNow';
import type { RequestResponse } from '../../services/api/generated/api.schemas';
import { createThemedStyles } from '../../styles/ThemeContext';
import { radius, spacing } from '../../styles/tokens';
import { Text } from '../common/Text';

/** The practice's reply to `request`, if it has written one. */
export function ReplyBox({ request }: { request: RequestResponse }): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatDateTime } = useFormatter();
  const now = useNow();
  if (!request.reply) {
    return null;
  }
  const time = formatDateTime(request.repliedAt ?? request.updatedAt, now);
  return (
    <View style={styles.box}>
      <Text variant="caption" color="textMuted">
        {t('reception.requests.reply', { time })}
      </Text>
      <Text selectable>{request.reply}</Text>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  box: { padding: spacing.md, borderRadius: radius.control, backgroundColor: colors.tint },
}));
