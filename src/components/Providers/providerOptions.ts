import type { TFunction } from 'i18next';
import type { FederalState } from '../../services/api/generated/api.schemas';
import {
  FEDERAL_STATES,
  PROVIDER_KINDS,
  type ProviderKind,
} from '../../shared/domain/diary/savedProvider';
import type { Option } from '../common/option';

export function createKindOptions(t: TFunction): Option<ProviderKind>[] {
  return PROVIDER_KINDS.map(value => ({ value, label: t(`providers.kinds.${value}`) }));
}

export function createStateOptions(t: TFunction): Option<FederalState>[] {
  return FEDERAL_STATES.map(value => ({ value, label: t(`providers.states.${value}`) })).sort(
    (first, second) => first.label.localeCompare(second.label),
  );
}
