import { useEffect } from 'react';
import { shallowEqual } from 'react-redux';
import { useServerEvent } from '../../hooks/useServerEvent';
import type { PracticeEvent } from '../../services/api/generated/api.schemas';
import { realtimeConnection } from '../../services/realtime/RealtimeConnection';
import { useAppDispatch, useAppSelector } from '../../shared/redux/hooks';
import { refreshPractice } from '../../shared/redux/practices/refreshPractice';
import { selectSavedPracticeIds } from '../../shared/redux/practices/selectors';

/** Joins the rooms of the saved practices, and refreshes a practice when its room reports news. */
export function usePracticeSync(): void {
  const dispatch = useAppDispatch();
  const savedPracticeIds = useAppSelector(selectSavedPracticeIds, shallowEqual);

  useEffect(() => {
    const leaveCallbacks = savedPracticeIds.map(id => realtimeConnection.joinPracticeRoom(id));
    return () => leaveCallbacks.forEach(leaveRoom => leaveRoom());
  }, [savedPracticeIds]);

  const handleChange = ({ practiceId }: PracticeEvent): void =>
    void dispatch(refreshPractice(practiceId));
  useServerEvent('practice:update', handleChange);
  useServerEvent('news:new', handleChange);
  useServerEvent('waiting:update', handleChange);
  useServerEvent('connect', () =>
    realtimeConnection.listPracticeIds().forEach(practiceId => handleChange({ practiceId })),
  );
}
