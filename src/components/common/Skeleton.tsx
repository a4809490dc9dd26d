import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createThemedStyles } from '../../styles/ThemeContext';
import { radius } from '../../styles/tokens';
import { Card } from './Card';
import { Column } from './Column';
import { Row } from './Row';

export function Skeleton({ cardCount = 3 }: { cardCount?: number }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Column accessible role="progressbar" aria-label={t('common.loading')} gap="md">
      {Array.from({ length: cardCount }, (_, index) => (
        <Card key={index}>
          <Row gap="md">
            <View style={styles.circle} />
            <Column fill gap="sm">
              <View style={[styles.line, { width: '75%' }]} />
              <View style={[styles.line, { width: '45%' }]} />
            </Column>
          </Row>
        </Card>
      ))}
    </Column>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  circle: { width: 44, height: 44, borderRadius: radius.pill, backgroundColor: colors.divider },
  line: { height: 12, borderRadius: radius.badge, backgroundColor: colors.divider },
}));
