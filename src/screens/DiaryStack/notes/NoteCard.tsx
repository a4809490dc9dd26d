import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { ListCard } from '../../../components/common/ListCard';
import { ListRow } from '../../../components/common/ListRow';
import { Text } from '../../../components/common/Text';
import { useFormatter } from '../../../hooks/useFormatter';
import type { TreatmentNote } from '../../../shared/domain/diary/treatmentNote';
import { selectProviderName } from '../../../shared/redux/diary/selectors';
import { useAppSelector } from '../../../shared/redux/hooks';
import { spacing } from '../../../styles/tokens';

const PREVIEW_LINE_COUNT = 6;

export function NoteCard({ note }: { note: TreatmentNote }): ReactElement {
  const navigation = useNavigation();
  const { formatDate } = useFormatter();
  const providerName = useAppSelector(state => selectProviderName(state, note));
  const { id, profileId, date, text } = note;
  return (
    <ListCard>
      <ListRow
        title={formatDate(date, 'weekdayFull')}
        titleWeight="bold"
        subtitle={providerName}
        onPress={() => navigation.navigate('NoteForm', { profileId, noteId: id })}
      >
        <Text numberOfLines={PREVIEW_LINE_COUNT} style={styles.text}>
          {text}
        </Text>
      </ListRow>
    </ListCard>
  );
}

const styles = StyleSheet.create({ text: { marginTop: spacing.xs } });
