import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useContactActions } from '../../hooks/useContactActions';
import { useIsNarrow } from '../../hooks/useIsNarrow';
import { AMBULANCE_NUMBER, OUT_OF_HOURS_NUMBER } from '../../shared/domain/emergencyNumbers';
import { useTheme } from '../../styles/ThemeContext';
import { radius, spacing } from '../../styles/tokens';
import { Grid } from '../common/Grid';
import { Icon } from '../common/Icon';
import { Row } from '../common/Row';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';

const BUTTONS = [
  {
    phoneNumber: AMBULANCE_NUMBER,
    textKey: 'emergency.ambulance',
    fill: 'emergency',
    color: 'onEmergency',
  },
  {
    phoneNumber: OUT_OF_HOURS_NUMBER,
    textKey: 'emergency.outOfHours',
    fill: 'primary',
    color: 'onPrimary',
  },
] as const;

/** Needs neither the store nor a navigator, so that failure screens can offer it too. */
export function EmergencyCallButtons(): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isNarrow = useIsNarrow();
  const { callPhone } = useContactActions();
  return (
    <Grid>
      {BUTTONS.map(({ phoneNumber, textKey, fill, color }) => (
        <Touchable
          key={phoneNumber}
          aria-label={`${t('common.callName', { name: phoneNumber })}. ${t(textKey)}`}
          onPress={() => callPhone(phoneNumber)}
          style={[styles.button, { backgroundColor: colors[fill] }]}
        >
          <Row justify="space-between" gap="xs">
            <Text variant={isNarrow ? 'display' : 'emergency'} weight="bold" color={color}>
              {phoneNumber}
            </Text>
            <Icon name="call" color={color} size={22} />
          </Row>
          <Text variant="label" color={color}>
            {t(textKey)}
          </Text>
        </Touchable>
      ))}
    </Grid>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1, gap: spacing.xs, padding: 14, borderRadius: radius.card },
});
