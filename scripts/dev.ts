import { createServer, type IncomingMessage } from 'node:http';
import { Socket } from 'node:net';
import { parseArgs } from 'node:util';
import concurrently from 'concurrently';
import { createProxyServer } from 'httpxy';

const { values } = parseArgs({
  options: { port: { type: 'string', default: '3000' }, data: { type: 'string' } },
});
const front = Number(values.port);
const ports = { api: front + 1, console: front + 2, site: front + 3, app: front + 4 };
const at = (port: number) => `http://127.0.0.1:${port}`;

/** The console's cookie and the customer's links need one origin, as they have in production. */
function targetOf({ url = '' }: IncomingMessage) {
  if (url.startsWith('/console')) return { target: at(ports.console) };
  return { target: at(/^\/((q|s|m|_next)\/|__next)/.test(url) ? ports.site : ports.api) };
}

const proxy = createProxyServer();
createServer((request, response) => {
  if (request.url === '/app') {
    response.writeHead(307, { location: `http://localhost:${ports.app}` }).end();
    return;
  }
  proxy.web(request, response, targetOf(request)).catch(() => {
    response.statusCode = 502;
    response.end('This part is still starting. Try again in a moment.');
  });
})
  .on('upgrade', (request, socket, head) => {
    if (socket instanceof Socket)
      proxy.ws(request, socket, targetOf(request), head).catch(() => socket.destroy());
  })
  .listen(front, '127.0.0.1');

console.log(`Windoor's demo, with hot reload, is starting at ${at(front)}`);
const next = (port: number) => `next dev --hostname 127.0.0.1 --port ${port}`;
const data = JSON.stringify(values.data ?? 'data/demo');
const { result } = concurrently(
  [
    {
      name: 'api',
      command: `tsx watch --clear-screen=false services/api/src/cli/main.ts start --demo --port ${ports.api} --data ${data}`,
      env: {
        PUBLIC_URL: at(front),
        DEMO_PASSWORD: process.env.DEMO_PASSWORD ?? crypto.randomUUID().slice(0, 13),
      },
    },
    { name: 'console', cwd: 'apps/console', command: next(ports.console) },
    {
      name: 'site',
      cwd: 'apps/customer-site',
      command: next(ports.site),
      env: { WINDOOR_API_URL: at(ports.api) },
    },
    {
      name: 'app',
      cwd: 'apps/store-app',
      command: `expo start --port ${ports.app}`,
      env: { EXPO_PUBLIC_SERVER_URL: process.env.EXPO_PUBLIC_SERVER_URL ?? at(front) },
    },
  ],
  { killOthersOn: ['failure'] },
);
process.exit(
  await result.then(
    () => 0,
    () => 1,
  ),
);
