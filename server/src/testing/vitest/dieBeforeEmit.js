// Preloaded into a server process: kills it between an alert's commit and its emit.
import {Server} from 'socket.io';

const {to} = Server.prototype;
Server.prototype.to = function (rooms) {
  const audience = to.call(this, rooms);
  return {
    emit: (event, payload) =>
      event === 'alert:new'
        ? process.kill(process.pid, 'SIGKILL')
        : audience.emit(event, payload),
  };
};
