import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StatusLine } from '../../../components/Providers/StatusLine';
import { CallableRow } from '../../../components/common/CallableRow';
import type { CoverPractice } from '../../../services/api/generated/api.schemas';
import type { OpenStatus } from '../../../shared/domain/practice/openStatus';
import { createThemedStyles } from '../../../styles/ThemeContext';
import { radius, spacing } from '../../../styles/tokens';
import { usePracticeNavigation } from '../hooks/usePracticeNavigation';

interface CoverBoxProps {
  cover: CoverPractice;
  status: OpenStatus;
}

export function CoverBox({ cover, status }: CoverBoxProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const openPractice = usePracticeNavigation();
  return (
    <View style={styles.box}>
      <CallableRow
        caption={t('providers.absence.coveringPractice')}
        title={cover.name}
        titleVariant="cardTitle"
        titleWeight="bold"
        subtitle={cover.phone}
        phoneNumber={cover.phone}
        onPress={() => openPractice(cover.id)}
      >
        <StatusLine status={status} />
      </CallableRow>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  box: {
    paddingHorizontal: spacing.md,
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: radius.control,
  },
}));
