import type { PermissionStatus } from './types';

export interface Position {
  lat: number;
  lng: number;
}

export type PositionResult =
  | { status: 'found'; position: Position }
  | { status: 'denied' | 'blocked' | 'timeout' | 'unavailable' };

export interface Location {
  /** Never shows a prompt. */
  getPermission(): Promise<PermissionStatus>;
  /** Shows the permission prompt if it is needed. */
  requestPosition(): Promise<PositionResult>;
}
