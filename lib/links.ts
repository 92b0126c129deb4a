import type { Destination, MapRequest } from './routes';

const PLAIN = ['Quests', 'Lore', 'Saved', 'Plan'] as const;
const WITH_ID = ['Entry', 'Quest', 'Note', 'Found'] as const;

const LISTS = ['focus', 'gather'] as const;
const TEXTS = ['quest', 'entry', 'missing', 'region', 'named', 'label'] as const;
const FLAGS = ['plan', 'steps', 'pins'] as const;
const NUMBERS = ['x', 'y', 'z'] as const;

// Not URLSearchParams: it decodes before a list is split, and an id may hold a comma.
function splitQuery(query: string) {
  return new Map(
    query.split('&').map((pair) => {
      const [key = '', ...value] = pair.split('=');
      return [key, value.join('=')];
    }),
  );
}

function readMapRequest(query: Map<string, string>): MapRequest | undefined {
  const request: MapRequest = {};
  for (const key of LISTS) {
    const ids = query.get(key)?.split(',').filter(Boolean);
    if (ids?.length) request[key] = ids.map(decodeURIComponent);
  }
  for (const key of TEXTS) {
    const value = query.get(key);
    if (value !== undefined) request[key] = decodeURIComponent(value);
  }
  for (const key of NUMBERS) {
    const value = Number(query.get(key) || NaN);
    if (Number.isFinite(value)) request[key] = value;
  }
  for (const key of FLAGS) if (query.has(key)) request[key] = true;
  return Object.keys(request).length > 0 ? request : undefined;
}

function writeMapRequest(request: MapRequest) {
  const pairs = [...LISTS, ...TEXTS, ...NUMBERS].flatMap((key) => {
    const value = request[key];
    return value === undefined ? [] : `${key}=${[value].flat().map(encodeURIComponent).join(',')}`;
  });
  pairs.push(...FLAGS.filter((key) => request[key]));
  return pairs.length > 0 ? `?${pairs.join('&')}` : '';
}

function readDestination(screen: string, id: string, query: string): Destination | undefined {
  const named = (name: string) => name.toLowerCase() === screen;
  if (id) {
    const name = WITH_ID.find(named);
    return name && { name, params: { id: decodeURIComponent(id) } };
  }
  if (screen === 'map' || screen === '') {
    return { name: 'Map', params: readMapRequest(splitQuery(query)) };
  }
  if (screen === 'database') {
    const text = splitQuery(query).get('q');
    return { name: 'Database', params: text ? { query: decodeURIComponent(text) } : undefined };
  }
  const name = PLAIN.find(named);
  return name && { name };
}

/** The screen that a path or a `wildmark://` link leads to, if it is one of the app's. */
export function parseLink(link: string): Destination | undefined {
  const parts = /^(?:wildmark:\/*|\/(?!\/))([a-z]*)(?:\/([^?#]*?))?\/?(?:\?([^#]*))?(?:#.*)?$/.exec(
    link,
  );
  if (!parts) return undefined;
  const [, screen = '', id = '', query = ''] = parts;
  try {
    return readDestination(screen, id, query);
  } catch {
    // A broken percent escape.
    return undefined;
  }
}

export function linkTo({ name, params }: Destination): string {
  const path = `/${name.toLowerCase()}`;
  if (!params) return path;
  if (name === 'Map') return path + writeMapRequest(params);
  if (name === 'Database') {
    return params.query ? `${path}?q=${encodeURIComponent(params.query)}` : path;
  }
  return `${path}/${encodeURIComponent(params.id)}`;
}
