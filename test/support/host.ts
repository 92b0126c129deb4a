import { once } from 'node:events';
import { createServer, type RequestListener, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import sharp from 'sharp';

import { tileGrid } from '@/lib/geometry';
import { CONTENT_LIMITS, MEGABYTE } from '@/lib/limits';
import type { Manifest } from '@/lib/schema';
import { sha256 } from '@/publisher/files';

import { manifest as fixtureManifest, world } from '../fixtures/world';
import { zipOf } from './bundle';

const KINDS = ['manifest', 'bundle', 'tile', 'image'] as const;
type Kind = (typeof KINDS)[number];

function sendHalf(response: ServerResponse, body: Buffer, then?: () => void) {
  response.writeHead(200, { 'Content-Length': body.length });
  response.write(body.subarray(0, body.length >> 1), then);
}

const faults = {
  offline: (response) => response.destroy(),
  hang() {},
  stall: (response, body) => sendHalf(response, body),
  cutOff: (response, body) =>
    sendHalf(response, body, () => setTimeout(() => response.destroy(), 100)),
  serverError: (response) => response.writeHead(503).end('Service unavailable'),
  notFound: (response) => response.writeHead(404).end('Not found'),
  loginPage: (response) =>
    response.setHeader('Content-Type', 'text/html').end('<!doctype html><h1>Café Wi-Fi</h1>'),
  corrupt: (response, body) => response.end(Buffer.from(body).reverse()),
  oversized: (response) =>
    response
      .writeHead(200, { 'Content-Length': CONTENT_LIMITS.zip + 1 })
      .write(Buffer.alloc(64 * 1024)),
  endless(response) {
    const pour = () => response.write(Buffer.alloc(MEGABYTE));
    response.on('drain', pour);
    pour();
  },
} satisfies Record<string, Respond>;

type Respond = (response: ServerResponse, body: Buffer) => unknown;
export type Fault = keyof typeof faults | Respond;

const square = (side: number, background: string) =>
  sharp({ create: { width: side, height: side, channels: 3, background } })
    .png()
    .toBuffer();

interface Options {
  content?: unknown;
  manifest?: Partial<Manifest>;
  /** Answers whatever is not under /content/, such as the web build. */
  fallback?: RequestListener;
}

/** A real content host on a loopback port, serving from memory under /content/. */
export async function startHost({ content = world, manifest: changes, fallback }: Options = {}) {
  const [image, ...tiles] = await Promise.all([
    square(64, '#C9803C'),
    square(256, '#9DBB7A'),
    square(256, '#93B371'),
  ]);
  const broken = new Map<Kind, Fault>();
  let bundle: Buffer;

  function lookUp(path: string): [Kind, Buffer | undefined] {
    const { bundleUrl, tileVersion, mapWidth: width, mapHeight: height, maxZoom } = host.manifest;
    if (path === 'manifest.json') return ['manifest', Buffer.from(JSON.stringify(host.manifest))];
    if (path === bundleUrl) return ['bundle', bundle];
    if (path.startsWith('images/')) return ['image', path.includes('missing') ? undefined : image];
    const [z, x, y] = path.split('/').slice(-3).map(Number);
    const { columns, rows } = tileGrid({ width, height, maxZoom }, z);
    const onMap = z <= maxZoom && x < columns && y < rows && Math.min(z, x, y) >= 0;
    return ['tile', onMap && path.startsWith(`${tileVersion}/`) ? tiles[(x + y) % 2] : undefined];
  }

  const server = createServer((request, response) => {
    const [address] = request.url.split('?');
    if (!address.startsWith('/content/')) {
      return fallback ? fallback(request, response) : faults.notFound(response);
    }
    const path = decodeURIComponent(address.slice('/content/'.length));
    const [kind, body] = lookUp(path);
    host.requests.push({ kind, path, url: request.url, headers: request.headers });
    response.setHeader('Access-Control-Allow-Origin', '*');
    const fault = body ? broken.get(kind) : 'notFound';
    if (fault) return (typeof fault === 'string' ? faults[fault] : fault)(response, body);
    // As careless as a host can be: the app must still see each new manifest and bundle.
    response.setHeader('Cache-Control', 'max-age=3600').end(body);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const origin = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;

  const host = {
    origin,
    manifestUrl: `${origin}/content/manifest.json`,
    manifest: fixtureManifest,
    requests: [] as { kind: Kind; path: string; url: string; headers: object }[],
    /** The paths asked for so far, of one kind. */
    requested: (kind: Kind) =>
      host.requests.filter((request) => request.kind === kind).map(({ path }) => path),

    /** Serves other content, or the given bytes as the zip. An update needs another `version`. */
    publish(next: unknown, manifestChanges: Partial<Manifest> = {}) {
      bundle = Buffer.from(ArrayBuffer.isView(next) ? (next as Uint8Array) : zipOf(next));
      host.manifest = { ...fixtureManifest, sha256: sha256(bundle), ...manifestChanges };
    },
    /** Breaks the named kinds of request, or all of them. */
    fail(fault: Fault, ...kinds: Kind[]) {
      for (const kind of kinds.length > 0 ? kinds : KINDS) broken.set(kind, fault);
    },
    /** Keeps those requests waiting until the returned function is called. */
    hold(...kinds: Kind[]) {
      let release: () => void;
      const released = new Promise<void>((resolve) => (release = resolve));
      host.fail((response, body) => released.then(() => response.end(body)), ...kinds);
      return release;
    },
    mend: () => broken.clear(),
    async close() {
      if (!server.listening) return;
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
  host.publish(content, changes);
  return host;
}

export type Host = Awaited<ReturnType<typeof startHost>>;
