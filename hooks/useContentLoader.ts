import { queryOptions, useQuery, useQueryClient, type QueryClient } from '@tanstack/react-query';
import noop from 'lodash/noop';
import { useEffect, useRef, useState } from 'react';

import type { Edition } from '@/content/edition';
import type { InstallProgress, OnProgress } from '@/content/install';
import { freeUnused } from '@/content/pictures/free';
import { readCurrent, watchCurrent } from '@/content/shelf';
import type { ContentSource } from '@/content/source';
import { update } from '@/content/update';
import { createCatalog } from '@/lib/catalog';
import { hasCode } from '@/lib/errors';

import type { Updates, UpdateStatus } from './useUpdates';

/** A failure this soon may be a blip, and is tried once more. Nobody waits twice for a slow one. */
const QUICK_FAILURE_MS = 2000;
const RETRY_DELAY_MS = 400;

const catalogOf = ({ content, manifest }: Edition) => createCatalog(content, manifest);

const installed = queryOptions({
  queryKey: ['content', 'installed'],
  async queryFn() {
    // Storage that cannot be opened fails the download too, which then says so.
    const edition = await readCurrent().catch(noop);
    return edition ? catalogOf(edition) : null;
  },
});

const show = (client: QueryClient, edition: Edition) =>
  client.setQueryData(installed.queryKey, catalogOf(edition));

async function refresh(
  client: QueryClient,
  source: ContentSource,
  report: OnProgress,
  unasked: boolean,
) {
  const before = await client.ensureQueryData(installed);
  const edition = await update(source, before?.manifest.version, report, { unasked });
  const after = edition ? show(client, edition) : before;
  // What cannot be freed now is freed after the next check.
  if (after) await freeUnused(after).catch(noop);
  return before && before.manifest.version !== after?.manifest.version ? 'updated' : 'current';
}

/**
 * Reads the stored content, and only then looks for an update. `catalog` is undefined until that
 * read ends, and null while there is no content.
 */
export function useContentLoader(source: ContentSource) {
  const client = useQueryClient();
  const [progress, setProgress] = useState<InstallProgress>();
  const [asked, setAsked] = useState(false);
  const startedAt = useRef(0);
  // A check starts before the render that follows `setAsked`.
  const unasked = useRef(true);

  const { data: catalog } = useQuery(installed);
  useEffect(() => watchCurrent((edition) => show(client, edition)), [client]);

  // Under way before any screen is drawn, so that it also mends damage that crashes one.
  const { data, error, isFetching, refetch } = useQuery({
    queryKey: ['content', 'update'],
    queryFn() {
      startedAt.current = Date.now();
      setProgress(undefined);
      return refresh(client, source, setProgress, unasked.current);
    },
    retry: (retries, failure) =>
      retries === 0 &&
      hasCode(failure, 'unreachable', 'interrupted', 'refused') &&
      Date.now() - startedAt.current < QUICK_FAILURE_MS,
    retryDelay: RETRY_DELAY_MS,
  });

  function status(): UpdateStatus {
    if (error && !isFetching) {
      const offline = hasCode(error, 'unreachable') && !progress;
      return { phase: 'failed', cause: error.message, offline };
    }
    return data && !isFetching ? { phase: data } : { phase: 'working', progress };
  }

  function check() {
    setAsked(true);
    unasked.current = false;
    void refetch({ cancelRefetch: false });
  }

  const updates: Updates = { status: status(), asked, check };
  return { catalog, updates };
}
