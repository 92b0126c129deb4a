import { createContext, use } from 'react';

import type { Catalog } from '@/lib/catalog';

export const CatalogContext = createContext<Catalog | undefined>(undefined);

/** The installed content. Screens mount only once there is some, and re-render on an update. */
export function useCatalog(): Catalog {
  const catalog = use(CatalogContext);
  if (!catalog) throw new Error('useCatalog needs installed content above it.');
  return catalog;
}
