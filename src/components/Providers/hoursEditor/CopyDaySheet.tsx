import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../../hooks/useFormatter';
import { WEEKDAYS } from '../../../shared/domain/calendarDate';
import { toggleItem } from '../../../shared/domain/toggleItem';
import { BottomSheet } from '../../common/BottomSheet';
import { Button } from '../../common/Button';
import { Column } from '../../common/Column';
import { OptionRow } from '../../common/OptionRow';
import { Text } from '../../common/Text';

interface CopyDaySheetProps {
  sourceWeekday: number;
  onCopy: (targetWeekdays: number[]) => void;
  onClose: () => void;
}

export function CopyDaySheet({ sourceWeekday, onCopy, onClose }: CopyDaySheetProps): ReactElement {
  const { t } = useTranslation();
  const { formatWeekday } = useFormatter();
  const [targetWeekdays, setTargetWeekdays] = useState<number[]>([]);

  return (
    <BottomSheet
      title={t('providers.hoursEditor.copy', { day: formatWeekday(sourceWeekday) })}
      onClose={onClose}
    >
      <Text color="textMuted">{t('providers.hoursEditor.copyHint')}</Text>
      <Column>
        {WEEKDAYS.filter(weekday => weekday !== sourceWeekday).map(weekday => (
          <OptionRow
            key={weekday}
            role="checkbox"
            label={formatWeekday(weekday)}
            isChecked={targetWeekdays.includes(weekday)}
            onPress={() => setTargetWeekdays(toggleItem(targetWeekdays, weekday))}
          />
        ))}
      </Column>
      <Button
        label={t('providers.hoursEditor.copyConfirm')}
        disabled={targetWeekdays.length === 0}
        onPress={() => {
          onCopy(targetWeekdays);
          onClose();
        }}
      />
    </BottomSheet>
  );
}
