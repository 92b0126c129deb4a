import { createContext, use, useEffect, useState } from 'react';

import type { PictureSource } from '@/lib/pictures';

export const PictureSourceContext = createContext<PictureSource | undefined>(undefined);

export function usePictureSource(): PictureSource {
  const source = use(PictureSourceContext);
  if (!source) throw new Error('Pictures need installed content above them.');
  return source;
}

interface Outcome {
  imageKey: string;
  uri?: string;
}

/** A picture from the content host. `onError` goes to the image that draws `uri`. */
export function usePicture(imageKey: string) {
  const source = usePictureSource();
  const [latest, setLatest] = useState<Outcome>();

  useEffect(() => {
    if (source.peek({ imageKey })) return;
    const request = new AbortController();
    const settle = (uri?: string) => request.signal.aborted || setLatest({ imageKey, uri });
    source.load({ imageKey }, request.signal).then(settle, () => settle());
    return () => request.abort();
  }, [source, imageKey]);

  // A recycled list row still holds the outcome of the picture that it showed before.
  const outcome = latest?.imageKey === imageKey ? latest : undefined;
  return {
    uri: outcome ? outcome.uri : source.peek({ imageKey }),
    failed: outcome !== undefined && !outcome.uri,
    onError: () => {
      source.discard({ imageKey });
      setLatest({ imageKey });
    },
  };
}
