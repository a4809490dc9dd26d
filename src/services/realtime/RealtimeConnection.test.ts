import { EventEmitter } from 'node:events';
import { io } from 'socket.io-client';
import { RealtimeConnection } from './RealtimeConnection';

jest.mock('socket.io-client', () => ({ io: jest.fn() }));

const serverUrl = 'http://127.0.0.1:1';

/** Records what the app sends, and lets a test emit the server's events. */
function createSocket() {
  const events = new EventEmitter();
  const socket = {
    connected: false,
    active: true,
    sentMessages: [],
    on: (name, listener) => events.on(name, listener),
    onAny: listener => events.on('any', listener),
    off: () => socket,
    offAny: () => (events.removeAllListeners(), socket),
    emit: (name, payload, acknowledge) => {
      socket.sentMessages.push([name, payload.practiceIds]);
      acknowledge?.();
    },
    connect: jest.fn(),
    disconnect: jest.fn(),
    simulateEvent: (name, state, ...values) => {
      Object.assign(socket, state);
      events.emit(name, ...values);
    },
  };
  return socket;
}

let socket;
let connection;

beforeEach(() => {
  jest.useFakeTimers();
  socket = createSocket();
  io.mockReset().mockReturnValue(socket);
  connection = new RealtimeConnection();
});
afterEach(() => jest.useRealTimers());

test('an anonymous user without rooms opens no socket', () => {
  connection.setTarget({ serverUrl, token: null });

  expect(io).not.toHaveBeenCalled();
});

test('without a target, joining a room opens no socket', () => {
  connection.joinPracticeRoom('a');

  expect(io).not.toHaveBeenCalled();
});

test('a path in the server address prefixes the socket path', () => {
  connection.setTarget({ serverUrl: `${serverUrl}/api`, token: 'token' });

  expect(io).toHaveBeenCalledWith(serverUrl, expect.objectContaining({ path: '/api/socket.io' }));
});

test('every connect rejoins the rooms', () => {
  connection.joinPracticeRoom('a');
  connection.setTarget({ serverUrl, token: null });

  socket.simulateEvent('connect', { connected: true });
  socket.simulateEvent('connect', { connected: true });

  expect(socket.sentMessages).toEqual(Array(2).fill(['practice:join', ['a']]));
});

test('every connect notifies the listeners', () => {
  const listener = jest.fn();
  connection.subscribe('connect', listener);
  connection.joinPracticeRoom('a');
  connection.setTarget({ serverUrl, token: null });

  socket.simulateEvent('connect', { connected: true });
  socket.simulateEvent('connect', { connected: true });

  expect(listener).toHaveBeenCalledTimes(2);
});

test('a room is left when its last member releases it', () => {
  connection.setTarget({ serverUrl, token: 'token' });
  socket.connected = true;
  const releases = [connection.joinPracticeRoom('a'), connection.joinPracticeRoom('a')];

  releases.forEach(release => release());

  expect(socket.sentMessages).toEqual([
    ['practice:join', ['a']],
    ['practice:leave', ['a']],
  ]);
});

test('a refused token is reported as the end of the session', () => {
  const listener = jest.fn();
  connection.subscribe('session:end', listener);
  connection.setTarget({ serverUrl, token: 'token' });

  socket.simulateEvent('connect_error', { active: false }, new Error('unauthorized'));

  expect(listener).toHaveBeenCalledTimes(1);
});

test('a disconnect by the server is retried', () => {
  connection.setTarget({ serverUrl, token: 'token' });

  socket.simulateEvent('disconnect', { active: false });
  jest.runAllTimers();

  expect(socket.connect).toHaveBeenCalledTimes(1);
});

test('removing the target closes the socket and cancels a retry', () => {
  connection.setTarget({ serverUrl, token: 'token' });
  socket.simulateEvent('disconnect', { active: false });

  connection.setTarget(null);
  jest.runAllTimers();

  expect(socket.disconnect).toHaveBeenCalledTimes(1);
  expect(socket.connect).not.toHaveBeenCalled();
});
