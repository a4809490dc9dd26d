import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/common/Button';
import { CallButton } from '../../../components/common/CallButton';
import { ListRow } from '../../../components/common/ListRow';
import { useContactActions } from '../../../hooks/useContactActions';
import { useIsNarrow } from '../../../hooks/useIsNarrow';
import { spacing } from '../../../styles/tokens';

interface CallableRowProps extends Omit<ComponentProps<typeof ListRow>, 'trailing'> {
  phoneNumber: string | null;
  /** Whom the button calls, if that is not `title`. */
  calleeName?: string;
}

/** A narrow layout puts the button below the text, so that names and numbers stay whole. */
export function CallableRow({
  phoneNumber,
  calleeName,
  ...rowProps
}: CallableRowProps): ReactElement {
  const { t } = useTranslation();
  const isNarrow = useIsNarrow();
  const { callPhone } = useContactActions();
  const name = calleeName ?? rowProps.title;

  if (!phoneNumber) {
    return <ListRow {...rowProps} />;
  }
  if (!isNarrow) {
    return (
      <ListRow {...rowProps} trailing={<CallButton name={name} phoneNumber={phoneNumber} />} />
    );
  }
  return (
    <View style={styles.stack}>
      <ListRow {...rowProps} hasChevron={false} />
      <Button
        label={t('common.call')}
        accessibilityLabel={t('common.callName', { name })}
        icon="call"
        variant="tonal"
        onPress={() => callPhone(phoneNumber)}
      />
    </View>
  );
}

const styles = StyleSheet.create({ stack: { paddingBottom: spacing.md } });
