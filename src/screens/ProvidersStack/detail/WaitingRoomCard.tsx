import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconCircle } from '../../../components/common/IconCircle';
import { ListCard } from '../../../components/common/ListCard';
import { ListRow } from '../../../components/common/ListRow';
import { Row } from '../../../components/common/Row';
import { markGermanTime } from '../../../components/Providers/describeProvider';
import { useFormatter } from '../../../hooks/useFormatter';
import { useNow } from '../../../hooks/useNow';
import type {
  WaitingLevel,
  WaitingStatusResponse,
} from '../../../services/api/generated/api.schemas';
import { getBerlinDate } from '../../../shared/domain/berlinTime';
import { getWaitingLevel } from '../../../shared/domain/practice/waitingStatus';
import { useTheme } from '../../../styles/ThemeContext';
import type { Tone } from '../../../styles/themes';

const LEVEL_STYLES: Record<WaitingLevel | 'unknown', { tone: Tone; barCount: number }> = {
  low: { tone: 'success', barCount: 1 },
  medium: { tone: 'warning', barCount: 2 },
  high: { tone: 'warning', barCount: 3 },
  closed: { tone: 'neutral', barCount: 0 },
  unknown: { tone: 'neutral', barCount: 0 },
};
const BAR_HEIGHTS = [12, 19, 26];

export function WaitingRoomCard({
  status,
}: {
  status: WaitingStatusResponse | null;
}): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatTime, formatDateTime } = useFormatter();
  const now = useNow();
  const level = getWaitingLevel(status, now);
  const { tone, barCount } = LEVEL_STYLES[level];

  function describeUpdate(updatedAt: string): string {
    const isToday = getBerlinDate(updatedAt) === getBerlinDate(now);
    const time = isToday
      ? formatTime(updatedAt, 'berlin')
      : formatDateTime(updatedAt, now, 'berlin');
    return markGermanTime(t('providers.waiting.updated', { time }), now);
  }

  return (
    <ListCard>
      <ListRow
        title={t(`providers.waiting.levels.${level}`)}
        titleVariant="cardTitle"
        titleWeight="bold"
        subtitle={status ? describeUpdate(status.updatedAt) : t('providers.waiting.notReported')}
        leading={<IconCircle icon="hourglass" tone={tone} />}
        trailing={
          <Row aria-hidden gap="xs" align="flex-end">
            {BAR_HEIGHTS.map((height, index) => (
              <View
                key={height}
                style={[
                  styles.bar,
                  { height, backgroundColor: index < barCount ? colors[tone] : colors.divider },
                ]}
              />
            ))}
          </Row>
        }
      />
    </ListCard>
  );
}

const styles = StyleSheet.create({ bar: { width: 9, borderRadius: 3 } });
