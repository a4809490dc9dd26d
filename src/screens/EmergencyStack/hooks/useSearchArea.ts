import { useState } from 'react';
import type { TownResponse } from '../../../services/api/generated/api.schemas';
import { useDevice } from '../../../services/device/DeviceContext';
import type { Position, PositionResult } from '../../../services/device/Location';

/** A suggested town has a state and a centre; a typed one has only its text. */
export type Town = Pick<TownResponse, 'name'> & Partial<TownResponse>;

/** `townName` is set when the position is the centre of a town instead of the user's own. */
export type SearchArea =
  { type: 'position'; position: Position; townName?: string } | { type: 'town'; town: Town };

export type LocationFailure = Exclude<PositionResult['status'], 'found'>;

interface SearchAreaState {
  area: SearchArea | null;
  isLocating: boolean;
  locationFailure: LocationFailure | null;
  locateUser(): Promise<PositionResult['status']>;
  selectArea(area: SearchArea): void;
}

export function useSearchArea(): SearchAreaState {
  const { location } = useDevice();
  const [area, setArea] = useState<SearchArea | null>(null);
  const [isLocating, setIsLocating] = useState(false);
  const [locationFailure, setLocationFailure] = useState<LocationFailure | null>(null);

  function selectArea(newArea: SearchArea): void {
    setArea(newArea);
    setLocationFailure(null);
  }

  async function locateUser(): Promise<PositionResult['status']> {
    setIsLocating(true);
    const result = await location.requestPosition().finally(() => setIsLocating(false));
    if (result.status === 'found') {
      selectArea({ type: 'position', position: result.position });
    } else {
      setLocationFailure(result.status);
    }
    return result.status;
  }

  return { area, isLocating, locationFailure, locateUser, selectArea };
}
