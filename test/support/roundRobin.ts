import { createServer, request as forward } from 'node:http';
import { pipeline } from 'node:stream';
import { listen, LOOPBACK } from '../../dev/listen';

/** Sends each request to the next of `urls`. */
export async function startRoundRobin(urls) {
  let turn = 0;
  const proxy = createServer((request, response) => {
    const { method, headers } = request;
    const upstream = forward(
      urls[turn++ % urls.length] + request.url,
      { method, headers },
      answer => {
        response.writeHead(answer.statusCode, answer.headers).flushHeaders();
        pipeline(answer, response, () => {});
      },
    );
    upstream.on('error', () => response.destroy());
    request.on('error', () => upstream.destroy()).pipe(upstream);
  });
  // Closing an idle connection races with its reuse, which fails with ECONNRESET.
  proxy.keepAliveTimeout = 0;
  return {
    url: `http://${LOOPBACK}:${await listen(proxy)}`,
    close: () => proxy.close().closeAllConnections(),
  };
}
