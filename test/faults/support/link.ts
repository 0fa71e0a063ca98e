import { connect, createServer } from 'node:net';
import { listen, LOOPBACK } from '../../../dev/listen';

/** A TCP proxy to the server at `address` that can fail as networks do. Its `url` goes through it. */
export async function startLink(address) {
  const url = new URL(address);
  const target = { host: url.hostname, port: Number(url.port || 5432) };
  const sockets = new Set();
  let state = 'up';

  const track = socket => {
    sockets.add(socket.setNoDelay());
    return socket
      .on('error', () => {})
      .on('close', () => sockets.delete(socket));
  };
  const silence = socket =>
    socket.unpipe().removeAllListeners('hangUp').resume();

  const proxy = createServer(near => {
    track(near);
    if (state === 'up') {
      const far = track(connect(target));
      for (const [from, to] of [
        [near, far],
        [far, near],
      ]) {
        from.pipe(to).on('hangUp', () => to.end());
        from.on('close', () => to.emit('hangUp'));
      }
    } else if (state === 'frozen') {
      silence(near);
    } else {
      near.resetAndDestroy();
    }
  });
  url.host = `${LOOPBACK}:${await listen(proxy)}`;

  const link = {
    url: url.href,
    /** Connections are closed, and new ones refused. */
    cut() {
      state = 'cut';
      sockets.forEach(socket => socket.destroy());
    },
    /** Connections stay open, old and new, and nothing gets through. */
    freeze() {
      state = 'frozen';
      sockets.forEach(silence);
    },
    /** New connections work. Frozen ones never do again, as after a failover. */
    restore() {
      state = 'up';
    },
    close() {
      proxy.close();
      link.cut();
    },
  };
  return link;
}
