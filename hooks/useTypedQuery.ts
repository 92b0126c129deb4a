import { useState } from 'react';

import { parseQuery } from '@/lib/search';

/** A search field's text, and a query that keeps its identity until the text changes. */
export function useTypedQuery() {
  const [typed, setTyped] = useState('');
  return { typed, setTyped, query: parseQuery(typed) };
}
