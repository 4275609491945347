// Replaces the network for screen tests: a test scripts each reply and event.
// Tests against the real server are in e2e/.
import {EventEmitter} from 'node:events';

const fresh = () => ({
  /** By "METHOD /path": a body, or a function of the request that returns one. */
  replies: {},
  requests: [],
  sockets: [],
});

/** With no reply scripted, the server is out of reach. */
export const server = fresh();

beforeEach(() => void Object.assign(server, fresh()));

export const refusal = (status, code) => ({
  refusal: {status, data: {code, message: code}},
});

export const request = async ({method, url, data, headers}) => {
  const call = `${method} ${url}`;
  server.requests.push({call, body: data, headers});
  const scripted = server.replies[call];
  if (scripted === undefined) throw new Error('Network Error');
  const body = await (typeof scripted === 'function'
    ? scripted(data)
    : scripted);
  const reply = body?.refusal ?? {status: 200, data: body};
  return {...reply, headers: {'server-time': String(Date.now())}};
};

export const io = () => {
  const events = new EventEmitter();
  const socket = {
    events,
    connected: false,
    active: true,
    on: (name, listener) => (events.on(name, listener), socket),
    off: (name, listener) => {
      if (name) events.off(name, listener);
      else events.removeAllListeners();
      return socket;
    },
    emit: () => socket,
    emitWithAck: async () => {},
    timeout: () => socket,
    connect: () => socket,
    disconnect: () => socket,
  };
  server.sockets.push(socket);
  return socket;
};

/** Sends a socket event to the running app. `connect` brings the socket up. */
export const emit = (event, payload) => {
  const socket = server.sockets.at(-1);
  if (event === 'connect') socket.connected = true;
  socket.events.emit(event, payload);
};
