import { useQuery } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/common/Button';
import { EmptyState } from '../../components/common/EmptyState';
import { IconButton } from '../../components/common/IconButton';
import { Illustration } from '../../components/common/Illustration';
import { Notice } from '../../components/common/Notice';
import { GermanTimeFootnote } from '../../components/Providers/GermanTimeFootnote';
import { useFormatter } from '../../hooks/useFormatter';
import type { ScreenProps } from '../../routes/rootStack';
import {
  getListScheduleQueryKey,
  listSchedule,
  useGetPractice,
} from '../../services/api/generated/api';
import { fetchAllPages } from '../../services/api/pagination';
import { isDayOff } from '../../shared/domain/practice/openStatus';
import { ConsoleListScreen } from './components/ConsoleListScreen';
import { CancelledBookings } from './components/schedule/CancelledBookings';
import { DayToolbar } from './components/schedule/DayToolbar';
import { ScheduleDays } from './components/schedule/ScheduleDays';
import { SlotRow } from './components/schedule/SlotRow';
import { SlotSheet } from './components/schedule/SlotSheet';
import { usePracticeId } from './hooks/usePracticeId';
import { usePracticeToday } from './hooks/usePracticeToday';

const AFTERNOON_START = '13:00';

export function ScheduleScreen({
  navigation,
  route,
}: ScreenProps<'ConsoleSchedule'>): ReactElement {
  const { t } = useTranslation();
  const { formatTime } = useFormatter();
  const practiceId = usePracticeId();
  const today = usePracticeToday();
  const date = route.params?.date ?? today;
  const [label, setLabel] = useState<string | null>(null);
  const [isBookedOnly, setIsBookedOnly] = useState(false);
  const [openSlotId, setOpenSlotId] = useState<string | null>(null);
  const query = useQuery({
    queryKey: getListScheduleQueryKey(practiceId, { date }),
    queryFn: () => fetchAllPages(page => listSchedule(practiceId, { date, ...page })),
  });
  const { data: practice } = useGetPractice(practiceId);
  const isClosed = practice !== undefined && isDayOff(practice, date);
  const daySlots = query.data ?? [];
  const labels = [...new Set(daySlots.map(slot => slot.label))].filter(Boolean).sort();
  const activeLabel = labels.find(candidate => candidate === label) ?? null;
  const visibleSlots = daySlots.filter(
    slot => (activeLabel === null || slot.label === activeLabel) && (!isBookedOnly || slot.booking),
  );
  const openSlot = daySlots.find(slot => slot.id === openSlotId);
  const emptyCause = daySlots.length === 0 ? 'noSlots' : 'noBookings';

  return (
    <ConsoleListScreen
      title={t('console.schedule.title')}
      layout="rows"
      list={{ items: query.data && visibleSlots, error: query.error, refetch: query.refetch }}
      feature="booking"
      renderItem={slot => (
        <SlotRow slot={slot} isClosed={isClosed} onPress={() => setOpenSlotId(slot.id)} />
      )}
      getSectionTitle={({ start }) =>
        t(
          formatTime(start, 'berlin') < AFTERNOON_START
            ? 'reception.booking.morning'
            : 'reception.booking.afternoon',
        )
      }
      listHeader={
        <>
          <ScheduleDays
            date={date}
            onChange={nextDate => navigation.setParams({ date: nextDate })}
          />
          <GermanTimeFootnote />
          {isClosed && (
            <Notice tone="warning" icon="sunny" message={t('console.schedule.dayOff')} />
          )}
          {daySlots.length > 0 && (
            <DayToolbar
              slots={daySlots}
              labels={labels}
              label={activeLabel}
              onLabelChange={setLabel}
              isBookedOnly={isBookedOnly}
              onBookedOnlyChange={setIsBookedOnly}
              onClearRange={
                date >= today
                  ? () =>
                      navigation.navigate('ConsoleSlotRange', {
                        date,
                        label: activeLabel ?? undefined,
                      })
                  : undefined
              }
            />
          )}
        </>
      }
      listFooter={
        <>
          <CancelledBookings date={date} />
          {openSlot && <SlotSheet slot={openSlot} onClose={() => setOpenSlotId(null)} />}
        </>
      }
      emptyState={
        <EmptyState
          illustration={<Illustration icon="calendar" tone="accent" />}
          title={t(`console.schedule.${emptyCause}.title`)}
          message={t(`console.schedule.${emptyCause}.message`)}
        />
      }
      headerActions={
        <IconButton
          icon="add"
          variant="tonal"
          label={t('console.singleSlot.title')}
          onPress={() => navigation.navigate('ConsoleSingleSlot', { date })}
        />
      }
      footer={
        <Button
          label={t('console.series.title')}
          icon="duplicate-outline"
          onPress={() => navigation.navigate('ConsoleSlotSeries')}
        />
      }
    />
  );
}
