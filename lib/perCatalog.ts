import type { Catalog } from './catalog';

/** Builds something once for each installed content, and lets go of it with that content. */
export function perCatalog<Built extends object>(build: (catalog: Catalog) => Built) {
  const kept = new WeakMap<Catalog, Built>();
  return (catalog: Catalog): Built => {
    let built = kept.get(catalog);
    if (!built) kept.set(catalog, (built = build(catalog)));
    return built;
  };
}
