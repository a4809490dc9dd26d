import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Tile } from '../../../components/common/Tile';
import { useFormatter } from '../../../hooks/useFormatter';
import { useNow } from '../../../hooks/useNow';
import { getLocalDate } from '../../../shared/domain/calendarDate';
import { selectProfileRecords } from '../../../shared/redux/diary/selectors';
import { useAppSelector } from '../../../shared/redux/hooks';
import { SECTION_APPEARANCE } from '../sectionAppearance';

export function NoteTile({ profileId }: { profileId: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatRelativeDate } = useFormatter();
  const today = getLocalDate(useNow());
  const notes = useAppSelector(state => selectProfileRecords(state, 'notes', profileId));
  const lastDate = notes
    .map(note => note.date)
    .sort()
    .at(-1);
  return (
    <Tile
      {...SECTION_APPEARANCE.notes}
      title={t('diary.notes.title')}
      summary={
        lastDate
          ? t('diary.notes.last', { date: formatRelativeDate(lastDate, today) })
          : t('diary.noneYet')
      }
      onPress={() => navigation.navigate('NoteList', { profileId })}
    />
  );
}
