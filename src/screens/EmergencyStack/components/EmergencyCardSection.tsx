import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Column } from '../../../components/common/Column';
import { Icon } from '../../../components/common/Icon';
import { Row } from '../../../components/common/Row';
import { Text } from '../../../components/common/Text';
import { createThemedStyles } from '../../../styles/ThemeContext';
import { radius, spacing } from '../../../styles/tokens';

interface EmergencyCardSectionProps {
  title: string;
  /** An empty section reads "Not recorded": a first aider must not take it for "none". */
  isEmpty: boolean;
  isWarning?: boolean;
  children: ReactNode;
}

export function EmergencyCardSection({
  title,
  isEmpty,
  isWarning = false,
  children,
}: EmergencyCardSectionProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const isHighlighted = isWarning && !isEmpty;
  return (
    <Column gap="xs" style={isHighlighted && styles.warning}>
      <Row>
        {isHighlighted && <Icon name="warning" color="danger" />}
        <Text role="heading" variant="cardTitle" color={isHighlighted ? 'danger' : 'textMuted'}>
          {title}
        </Text>
      </Row>
      {isEmpty ? (
        <Text variant="emergency" color="textMuted">
          {t('emergency.card.notRecorded')}
        </Text>
      ) : (
        children
      )}
    </Column>
  );
}

const useStyles = createThemedStyles(({ tints }) => ({
  warning: { padding: spacing.md, borderRadius: radius.control, backgroundColor: tints.danger },
}));
