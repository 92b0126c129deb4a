import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useMemo, useState, type ReactNode } from 'react';
import { Button, Text, View } from 'react-native';

import { PictureSourceContext } from '@/components/ui/pictureSource';
import { createKeptPictures } from '@/content/pictures/keptPictures';
import { CatalogContext } from '@/hooks/useCatalog';
import { useContentLoader } from '@/hooks/useContentLoader';

import { chooseContentSource } from './contentSource';

interface Props {
  children: ReactNode;
  /** Called once there is something to show: the app, or the first-launch screen. */
  onReady?: () => void;
}

const createQueryClient = () =>
  new QueryClient({
    defaultOptions: {
      queries: {
        networkMode: 'always',
        staleTime: Infinity,
        gcTime: Infinity,
        retry: false,
        structuralSharing: false,
        refetchOnWindowFocus: false,
      },
    },
  });

/** Shows the first-launch screen until there is content, and then its children. */
export function ContentGate(props: Props) {
  const [client] = useState(createQueryClient);
  return (
    <QueryClientProvider client={client}>
      <Gate {...props} />
    </QueryClientProvider>
  );
}

function Gate({ children, onReady }: Props) {
  const [source] = useState(chooseContentSource);
  const { catalog, failed, check } = useContentLoader(source);
  const tileVersion = catalog?.manifest.tileVersion ?? '';
  const pictures = useMemo(() => createKeptPictures(source, tileVersion), [source, tileVersion]);
  const ready = catalog !== undefined;
  useEffect(() => {
    if (ready) onReady?.();
  }, [ready, onReady]);

  if (!ready) return null;
  if (!catalog) {
    return failed ? (
      <View>
        <Text>{"Couldn't download game data. Check your connection."}</Text>
        <Button title="Retry" accessibilityLabel="Retry" onPress={check} />
      </View>
    ) : null;
  }
  return (
    <CatalogContext value={catalog}>
      <PictureSourceContext value={pictures}>{children}</PictureSourceContext>
    </CatalogContext>
  );
}
