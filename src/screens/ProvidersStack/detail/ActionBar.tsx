import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { Divider } from '../../../components/common/Divider';
import { Footnote } from '../../../components/common/Footnote';
import { Row } from '../../../components/common/Row';
import { useIsNarrow } from '../../../hooks/useIsNarrow';
import type { Provider } from '../../../shared/domain/practice/provider';
import { spacing } from '../../../styles/tokens';
import { ActionButton } from './ActionButton';
import { useDetailActions } from './useDetailActions';

const MAX_WIDE_BUTTON_COUNT = 2;
/** The screen width that each round button needs for its German label. */
const WIDTH_PER_ROUND_BUTTON = 65;

interface ActionBarProps {
  provider: Provider;
  isConnected: boolean;
}

export function ActionBar({ provider, isConnected }: ActionBarProps): ReactElement | null {
  const { t } = useTranslation();
  const isNarrow = useIsNarrow();
  const { width, fontScale } = useWindowDimensions();
  const actions = useDetailActions(provider);
  if (actions.length === 0) {
    return null;
  }
  const shape = isNarrow || actions.length <= MAX_WIDE_BUTTON_COUNT ? 'wide' : 'round';
  const hasTwoRows = actions.length * WIDTH_PER_ROUND_BUTTON > width / fontScale;
  return (
    <>
      <Divider />
      <Row wrap align="flex-start" style={shape === 'round' && styles.roundButtons}>
        {actions.map(action => (
          <ActionButton
            key={action.icon}
            action={action}
            shape={shape}
            hasTwoRows={hasTwoRows}
            isConnected={isConnected}
          />
        ))}
      </Row>
      {!isConnected && actions.some(action => action.needsConnection) && (
        <Footnote icon="cloud-offline-outline" text={t('common.noConnection')} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  roundButtons: { columnGap: spacing.xs, marginHorizontal: -spacing.sm },
});
