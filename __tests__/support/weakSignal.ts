import {once} from 'node:events';
import {connect, createServer} from 'node:net';
import {pipeline} from 'node:stream';
import {emulatorPorts} from './jest/emulatorPorts';

const closers = [];

afterEach(() => closers.splice(0).forEach(close => close()));

/**
 * A way to one emulator that can fail while the phone still believes that it
 * is online. Launch the app with its `ports`.
 */
export async function givenWeakSignalTo(emulator) {
  const sockets = [];
  let isLost = false;
  let stalled, endStall;

  const relay = createServer(async socket => {
    if (isLost) {
      socket.resetAndDestroy();
      return;
    }
    const upstream = connect(emulatorPorts[emulator], '127.0.0.1');
    sockets.push(socket, upstream);
    await stalled;
    pipeline(socket, upstream, socket, () => {});
  }).listen(0, '127.0.0.1');
  await once(relay, 'listening');

  const signal = {
    ports: {...emulatorPorts, [emulator]: relay.address().port},
    lose() {
      isLost = true;
      sockets.splice(0).forEach(socket => socket.destroy());
    },
    /** New connections hang, neither answered nor refused. */
    stall() {
      stalled = new Promise(resolve => (endStall = resolve));
    },
    nextAttempt: () => once(relay, 'connection'),
    regain() {
      isLost = false;
      endStall?.();
    },
  };
  closers.push(() => {
    signal.lose();
    relay.close();
  });
  return signal;
}
