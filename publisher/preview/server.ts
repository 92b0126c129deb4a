import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import { createServer, type IncomingMessage, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { join } from 'node:path';

import sirv from 'sirv';

import { Refusal } from '../problems';
import { EVENTS_PATH, following, type PreviewState } from './page';

const LOOPBACK = '127.0.0.1';

/** A web page that points a name of its own at this address must not read unreleased content. */
const OWN_HOST = /^(127\.0\.0\.1|localhost)(:\d+)?$/;

const begin = (response: ServerResponse, type: string) =>
  response.writeHead(200, { 'Content-Type': type, 'Cache-Control': 'no-store' });

/** Serves the web app in `app`, and `root`'s content/ folder beside it. */
export async function startServer(app: string, root: string, port: number) {
  const html = readFileSync(join(app, 'index.html'), 'utf8');
  const appFiles = sirv(app, { dev: true, extensions: [] });
  const contentFiles = sirv(root, { dev: true, extensions: [] });
  const pages = new Set<ServerResponse>();
  const tell = (page: ServerResponse) => page.write(`data: ${JSON.stringify(state)}\n\n`);
  let state: PreviewState = {};

  function follow(page: ServerResponse) {
    pages.add(page.on('close', () => pages.delete(page)));
    tell(begin(page, 'text/event-stream'));
  }

  function respond(request: IncomingMessage, response: ServerResponse) {
    const [path = ''] = (request.url ?? '').split('?');
    const sendPage = () => void begin(response, 'text/html').end(following(html, state));

    if (!OWN_HOST.test(request.headers.host ?? '')) return response.writeHead(403).end();
    if (path === EVENTS_PATH) return follow(response);
    if (path.startsWith('/content/')) return contentFiles(request, response);
    // The real worker would go on answering for this port after the preview has stopped.
    if (path === '/service-worker.js') return begin(response, 'text/javascript').end();
    return appFiles(request, response, sendPage);
  }

  const server = createServer(respond).listen(port, LOOPBACK);
  await once(server, 'listening').catch((error) => {
    if (error.code !== 'EADDRINUSE') throw error;
    throw new Refusal(`Port ${port} is in use. Choose another with --port.`);
  });

  return {
    url: `http://${LOOPBACK}:${(server.address() as AddressInfo).port}`,
    announce(news: PreviewState) {
      state = { version: state.version, ...news };
      pages.forEach(tell);
    },
  };
}
