import { useEffect } from 'react';
import { useAppDispatch } from '../../../shared/redux/hooks';
import { markNewsRead } from '../../../shared/redux/practices/practiceCacheSlice';

/** Marks the news as read when the screen closes, so that "New" stays while the user reads. */
export function useMarkNewsRead(practiceId: string): void {
  const dispatch = useAppDispatch();
  useEffect(() => () => void dispatch(markNewsRead(practiceId)), [dispatch, practiceId]);
}
