import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import attempt from 'lodash/attempt';
import { useEffect, useMemo, useState, type ReactNode } from 'react';

import { UpdateNotice } from '@/components/gameData/UpdateNotice';
import { FirstDownload } from '@/components/launch/FirstDownload';
import { Unconfigured } from '@/components/launch/Unconfigured';
import { PictureSourceContext } from '@/components/ui';
import { createKeptPictures } from '@/content/pictures/keptPictures';
import type { ContentSource } from '@/content/source';
import { CatalogContext } from '@/hooks/useCatalog';
import { useContentLoader } from '@/hooks/useContentLoader';
import { OfflineContext, useOfflineDownloader } from '@/hooks/useOffline';
import { UpdatesContext } from '@/hooks/useUpdates';
import type { Catalog } from '@/lib/catalog';

import { chooseContentSource } from './contentSource';

interface Props {
  children: ReactNode;
  /** Called once there is something to show: the app, or the first-launch screen. */
  onReady: () => void;
  /** Content loads meanwhile, but nothing is drawn: on Android, text keeps its first font. */
  awaitingFonts: boolean;
}

const createQueryClient = () =>
  new QueryClient({
    defaultOptions: {
      queries: {
        // Otherwise a query made offline waits for the network instead of failing.
        networkMode: 'always',
        staleTime: Infinity,
        gcTime: Infinity,
        structuralSharing: false,
        refetchOnWindowFocus: false,
      },
    },
  });

/** Shows the first-launch screen until there is content, and then its children. */
export function ContentGate(props: Props) {
  const [client] = useState(createQueryClient);
  const [source] = useState(() => attempt(chooseContentSource));
  if (source instanceof Error) {
    return (
      <Shown {...props}>
        <Unconfigured cause={source.message} />
      </Shown>
    );
  }
  return (
    <QueryClientProvider client={client}>
      <Loader source={source} {...props} />
    </QueryClientProvider>
  );
}

function Loader({ source, children, ...props }: Props & { source: ContentSource }) {
  const { catalog, updates } = useContentLoader(source);
  if (catalog === undefined) return null;
  return (
    <Shown {...props}>
      <UpdatesContext value={updates}>
        {catalog ? (
          <Installed source={source} catalog={catalog}>
            {children}
          </Installed>
        ) : (
          <FirstDownload />
        )}
      </UpdatesContext>
    </Shown>
  );
}

function Shown({ children, awaitingFonts, onReady }: Props) {
  useEffect(() => {
    if (!awaitingFonts) onReady();
  }, [awaitingFonts, onReady]);
  return awaitingFonts ? null : children;
}

interface InstalledProps {
  source: ContentSource;
  catalog: Catalog;
  children: ReactNode;
}

function Installed({ source, catalog, children }: InstalledProps) {
  const { tileVersion } = catalog.manifest;
  // A new source makes the map load its tiles again, so its identity is more than a saving.
  const pictures = useMemo(() => createKeptPictures(source, tileVersion), [source, tileVersion]);
  useEffect(() => pictures.closeAll, [pictures]);
  const offline = useOfflineDownloader(catalog, pictures);
  return (
    <CatalogContext value={catalog}>
      <PictureSourceContext value={pictures}>
        <OfflineContext value={offline}>{children}</OfflineContext>
      </PictureSourceContext>
      <UpdateNotice onDownload={offline.download} />
    </CatalogContext>
  );
}
