import { useIsFocused } from '@react-navigation/native';
import { useInfiniteQuery, type UseInfiniteQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useNow } from '../../../hooks/useNow';
import { listOpenPractices } from '../../../services/api/generated/api';
import type {
  ListOpenPracticesParams,
  OpenPractice,
} from '../../../services/api/generated/api.schemas';
import { useDevice } from '../../../services/device/DeviceContext';
import type { SearchArea } from './useSearchArea';

/** Three decimals are about 100 m: enough to sort by distance, too coarse to name a house. */
function roundCoordinate(degrees: number): number {
  return Number(degrees.toFixed(3));
}

function getAreaParams(area: SearchArea): ListOpenPracticesParams {
  if (area.type === 'town') {
    return { town: area.town.postalCode ?? area.town.name, state: area.town.state };
  }
  return { lat: roundCoordinate(area.position.lat), lng: roundCoordinate(area.position.lng) };
}

function isStillOpen({ openStatus: { closesAt } }: OpenPractice, now: Date): boolean {
  return closesAt === null || Date.parse(closesAt) > now.getTime();
}

/** Refetches each minute while the tab is visible. The last list stays, less what has closed since. */
export function useOpenPractices(
  area: SearchArea,
  specialty: string | undefined,
): UseInfiniteQueryResult<OpenPractice[]> {
  const { clock } = useDevice();
  const now = useNow();
  const isFocused = useIsFocused();
  const params = { ...getAreaParams(area), specialty };
  const query = useInfiniteQuery({
    queryKey: ['openPractices', params],
    queryFn: ({ pageParam, signal }) =>
      listOpenPractices(
        { ...params, openAt: clock.getNow().toISOString(), cursor: pageParam },
        undefined,
        signal,
      ),
    initialPageParam: null as string | null,
    getNextPageParam: page => page.nextCursor,
    select: ({ pages }) => {
      // A practice that opens between two page requests moves another onto both pages.
      const practicesById = new Map(pages.flatMap(page => page.items).map(item => [item.id, item]));
      return [...practicesById.values()].filter(practice => isStillOpen(practice, now));
    },
    enabled: isFocused,
  });

  const { refetch } = query;
  useEffect(
    () => (isFocused ? clock.subscribe(() => void refetch({ cancelRefetch: false })) : undefined),
    [clock, isFocused, refetch],
  );

  return query;
}
