import { queryOptions, useQuery, useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';

import type { Edition } from '@/content/edition';
import { install, type InstallProgress } from '@/content/install';
import { readCurrent } from '@/content/shelf';
import type { ContentSource } from '@/content/source';
import { createCatalog } from '@/lib/catalog';

const catalogOf = ({ content, manifest }: Edition) => createCatalog(content, manifest);

const installedQuery = queryOptions({
  queryKey: ['content', 'installed'],
  async queryFn() {
    const edition = await readCurrent();
    return edition ? catalogOf(edition) : null;
  },
});

export function useContentLoader(source: ContentSource) {
  const client = useQueryClient();
  const [progress, setProgress] = useState<InstallProgress>();
  const { data: catalog } = useQuery(installedQuery);
  const update = useQuery({
    queryKey: ['content', 'update'],
    enabled: catalog !== undefined,
    async queryFn() {
      const manifest = await source.getManifest();
      const installed = client.getQueryData(installedQuery.queryKey);
      if (manifest.version === installed?.manifest.version) return 'current';
      const edition = await install(source, manifest, setProgress);
      client.setQueryData(installedQuery.queryKey, catalogOf(edition));
      return 'updated';
    },
  });
  const failed = update.isError && !update.isFetching;
  return { catalog, progress, failed, check: () => void update.refetch({ cancelRefetch: false }) };
}
