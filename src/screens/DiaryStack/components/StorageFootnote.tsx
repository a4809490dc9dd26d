import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Footnote } from '../../../components/common/Footnote';
import { selectRecord } from '../../../shared/redux/diary/selectors';
import { useAppSelector } from '../../../shared/redux/hooks';

/** Says where a record is stored and, once the profile has a name, whom it is for. */
export function StorageFootnote({ profileId }: { profileId?: string }): ReactElement {
  const { t } = useTranslation();
  const name = useAppSelector(state => selectRecord(state, 'profiles', profileId)?.name);
  const text = name ? t('diary.storedFor', { name }) : t('diary.onlyOnPhone');
  return <Footnote icon="lock-closed" text={text} />;
}
