import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { CallButton } from '../../../components/common/CallButton';
import { Column } from '../../../components/common/Column';
import { IconButton } from '../../../components/common/IconButton';
import { ListRow } from '../../../components/common/ListRow';
import { Row } from '../../../components/common/Row';
import { Text } from '../../../components/common/Text';
import { describeNextChange } from '../../../components/Providers/describeProvider';
import { useContactActions } from '../../../hooks/useContactActions';
import { useFormatter } from '../../../hooks/useFormatter';
import { useIsNarrow } from '../../../hooks/useIsNarrow';
import { useNow } from '../../../hooks/useNow';
import type { OpenStatus } from '../../../shared/domain/practice/openStatus';
import {
  formatAddress,
  getSpecialtyLabel,
  type ContactDetails,
} from '../../../shared/domain/practice/provider';
import { spacing } from '../../../styles/tokens';

interface OpenPracticeRowProps {
  details: Omit<ContactDetails, 'email'>;
  status: OpenStatus;
  distanceKm?: number | null;
  onPress: () => void;
}

export function OpenPracticeRow({
  details,
  status,
  distanceKm,
  onPress,
}: OpenPracticeRowProps): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const now = useNow();
  const isNarrow = useIsNarrow();
  const { openRoute } = useContactActions();
  const { name, kind, phone, street } = details;
  const locationText =
    distanceKm == null ? street : `${formatter.formatNumber(Math.max(distanceKm, 0.1), 1)} km`;
  const buttons = (
    <Row>
      {street !== '' && (
        <IconButton
          icon="navigate"
          variant="tonal"
          label={t('emergency.open.routeTo', { name })}
          onPress={() => openRoute(formatAddress(details))}
        />
      )}
      {phone !== '' && <CallButton name={name} phoneNumber={phone} variant="filled" />}
    </Row>
  );
  return (
    <Column style={isNarrow && styles.stacked}>
      <ListRow
        title={name}
        titleWeight="bold"
        subtitle={getSpecialtyLabel(details, formatter.language) || t(`providers.kinds.${kind}`)}
        trailing={!isNarrow && buttons}
        onPress={onPress}
      >
        <Text variant="secondary" color="textMuted">
          {locationText !== '' && `${locationText} · `}
          <Text variant="label" weight="bold" color="success">
            {describeNextChange(status, now, formatter)}
          </Text>
        </Text>
      </ListRow>
      {isNarrow && buttons}
    </Column>
  );
}

const styles = StyleSheet.create({ stacked: { paddingBottom: spacing.md } });
