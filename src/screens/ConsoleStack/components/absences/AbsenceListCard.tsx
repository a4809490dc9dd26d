import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Badge } from '../../../../components/common/Badge';
import { IconCircle } from '../../../../components/common/IconCircle';
import { ListCard } from '../../../../components/common/ListCard';
import { ListRow } from '../../../../components/common/ListRow';
import { Row } from '../../../../components/common/Row';
import { ABSENCE_ICONS } from '../../../../components/Providers/absenceIcons';
import { useFormatter } from '../../../../hooks/useFormatter';
import { joinDetails } from '../../../../locales/joinDetails';
import type { AbsenceResponse } from '../../../../services/api/generated/api.schemas';
import { findOverlappingRange } from '../../../../shared/domain/console/dateRange';
import { getCoverName } from '../../../../shared/domain/practice/openStatus';
import { spacing } from '../../../../styles/tokens';
import { usePracticeToday } from '../../hooks/usePracticeToday';
import { formatDateRange } from '../consoleText';

export function AbsenceListCard({ absence }: { absence: AbsenceResponse }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const formatter = useFormatter();
  const today = usePracticeToday();
  const coverName = getCoverName(absence);
  const isCoverAbsent = findOverlappingRange(absence.cover?.absences ?? [], absence) !== undefined;
  const isCurrent = absence.from <= today;
  return (
    <ListCard>
      <ListRow
        leading={<IconCircle icon={ABSENCE_ICONS[absence.reason]} tone="warning" size={44} />}
        title={formatDateRange(absence, today, formatter)}
        titleWeight="bold"
        subtitle={joinDetails(
          t(`console.absences.reasons.${absence.reason}`),
          coverName
            ? t('providers.absence.cover', { name: coverName })
            : t('console.absences.noCover'),
        )}
        onPress={() => navigation.navigate('ConsoleAbsenceEditor', { absence })}
      >
        {(isCurrent || isCoverAbsent) && (
          <Row wrap gap="xs" style={styles.badges}>
            {isCurrent && <Badge hasDot tone="info" label={t('console.absences.current')} />}
            {isCoverAbsent && (
              <Badge hasDot tone="warning" label={t('console.absences.coverAbsent')} />
            )}
          </Row>
        )}
      </ListRow>
    </ListCard>
  );
}

const styles = StyleSheet.create({ badges: { marginTop: spacing.xs } });
