import { io, type Socket } from 'socket.io-client';
import type { ServerEvents } from '../api/generated/api.schemas';
import type { Unsubscribe } from '../device/types';

/** `connect` follows every connection, first or repeated: events may have been missed before it. */
export type RealtimeEvents = ServerEvents & { connect: undefined };
export type RealtimeEventName = keyof RealtimeEvents;
export type RealtimeListener<Name extends RealtimeEventName> = (
  payload: RealtimeEvents[Name],
) => void;

interface ConnectionTarget {
  serverUrl: string;
  /** Null connects anonymously, for practice rooms only. */
  token: string | null;
}

const MIN_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 30_000;

/** One socket at a time. Listeners and rooms outlive it, and apply to the next one. */
export class RealtimeConnection {
  private target: ConnectionTarget | null = null;
  private socket: Socket | null = null;
  private retryTimer: ReturnType<typeof setTimeout> | undefined;
  private readonly listeners = new Set<(name: string, payload: unknown) => void>();
  private readonly roomMemberships = new Set<{ practiceId: string }>();

  /** Null disconnects. An anonymous target is not contacted until there is a room to join. */
  setTarget(target: ConnectionTarget | null): void {
    clearTimeout(this.retryTimer);
    this.socket?.off().offAny().disconnect();
    this.socket = null;
    this.target = target;
    this.openSocketIfNeeded();
  }

  /** Skips the rest of the backoff delay, for a return to the foreground. */
  retryNow(): void {
    if (this.socket?.disconnected) {
      this.setTarget(this.target);
    }
  }

  /** The room is left when every caller has released it. */
  joinPracticeRoom(practiceId: string): Unsubscribe {
    const membership = { practiceId };
    const isNewRoom = !this.listPracticeIds().includes(practiceId);
    this.roomMemberships.add(membership);
    if (isNewRoom) {
      this.sendRoomChange('practice:join', [practiceId]);
    }
    this.openSocketIfNeeded();
    return () => {
      this.roomMemberships.delete(membership);
      if (!this.listPracticeIds().includes(practiceId)) {
        this.sendRoomChange('practice:leave', [practiceId]);
      }
    };
  }

  listPracticeIds(): string[] {
    return [...new Set([...this.roomMemberships].map(({ practiceId }) => practiceId))];
  }

  subscribe<Name extends RealtimeEventName>(
    name: Name,
    listener: RealtimeListener<Name>,
  ): Unsubscribe {
    const filterEvent = (eventName: string, payload: unknown): void => {
      if (eventName === name) {
        listener(payload as RealtimeEvents[Name]);
      }
    };
    this.listeners.add(filterEvent);
    return () => void this.listeners.delete(filterEvent);
  }

  private notifyListeners(name: string, payload?: unknown): void {
    [...this.listeners].forEach(listener => listener(name, payload));
  }

  private sendRoomChange(name: 'practice:join' | 'practice:leave', practiceIds: string[]): void {
    if (this.socket?.connected) {
      this.socket.emit(name, { practiceIds });
    }
  }

  private openSocketIfNeeded(): void {
    const { target } = this;
    if (this.socket || !target || (target.token === null && this.roomMemberships.size === 0)) {
      return;
    }
    // The library would read a path in the address as a namespace.
    const basePath = target.serverUrl.replace(/^\w+:\/\/[^/]+/, '');
    const origin = target.serverUrl.slice(0, target.serverUrl.length - basePath.length);
    const socket = io(origin, {
      path: `${basePath}/socket.io`,
      transports: ['websocket'],
      forceNew: true,
      auth: target.token === null ? {} : { token: target.token },
      reconnectionDelay: MIN_RETRY_DELAY_MS,
      reconnectionDelayMax: MAX_RETRY_DELAY_MS,
    });
    this.socket = socket;

    // The library retries a lost transport, but not a connection that the server refused or ended.
    const retryIfRefused = (): void => {
      if (!socket.active) {
        this.retryTimer = setTimeout(() => socket.connect(), MAX_RETRY_DELAY_MS);
      }
    };
    socket.on('disconnect', retryIfRefused);
    socket.on('connect_error', error =>
      error.message === 'unauthorized' ? this.notifyListeners('session:end', {}) : retryIfRefused(),
    );
    socket.on('connect', () =>
      // Listeners refetch after the rooms are joined, so that no change falls between the two.
      socket.emit('practice:join', { practiceIds: this.listPracticeIds() }, () =>
        this.notifyListeners('connect'),
      ),
    );
    socket.onAny((name: string, payload: unknown) => this.notifyListeners(name, payload));
  }
}

export const realtimeConnection = new RealtimeConnection();
