// The one place that reaches into Engine.IO's and ws's private fields.
import type {Socket as TcpSocket} from 'node:net';
import type {WebSocket} from 'ws';

import type {Io, MemberSocket} from './realtime.ts';

/** What lies under a socket, from before it signs in. */
export type Connection = MemberSocket['conn'];

type Packet = {options?: {wsPreEncodedFrame?: Buffer[]}};
type Transport = {
  socket: WebSocket & {_socket: TcpSocket};
  parser: {
    encodePacket: (
      packet: Packet,
      supportsBinary: boolean,
      send: (data: string) => void,
    ) => void;
  };
  send: (packets: Packet[]) => void;
  emit: (event: 'drain') => void;
};

const transportOf = ({transport}: Connection) =>
  transport as unknown as Transport;

const corked: TcpSocket[] = [];
const uncorkAll = () => corked.splice(0).forEach(tcp => tcp.uncork());

function sendCorked(this: Transport, packets: Packet[]): void {
  const {socket} = this;
  if (socket.readyState !== socket.OPEN) return;
  const tcp = socket._socket;
  if (!tcp.writableCorked) {
    tcp.cork();
    if (corked.push(tcp) === 1) setImmediate(uncorkAll);
  }
  for (const packet of packets) {
    // All who get one broadcast share this list, so it is joined only once.
    const parts = packet.options?.wsPreEncodedFrame;
    if (!parts) {
      this.parser.encodePacket(packet, true, data => socket.send(data));
      continue;
    }
    if (parts.length > 1) parts.splice(0, parts.length, Buffer.concat(parts));
    tcp.write(parts[0]!);
  }
  this.emit('drain');
}

/**
 * System calls are most of what a delivery costs, and Engine.IO makes one for
 * each packet. This sends the same bytes in one for each turn of the event loop.
 */
export const combineWrites = (connection: Connection): void => {
  transportOf(connection).send = sendCorked;
};

export const unsentBytes = (connection: Connection): number =>
  transportOf(connection).socket.bufferedAmount;

export const connectionsOf = ({engine}: Io): Connection[] =>
  Object.values(
    (engine as unknown as {clients: Record<string, Connection>}).clients,
  );

/** Unlike `disconnect()`, this makes the client reconnect, and so refetch. */
export const cutOff = (connection: Connection): void => {
  const {socket} = transportOf(connection);
  connection.close(true);
  // A polite close would hold the buffers of a dead peer for another 30 s.
  socket.terminate();
};
