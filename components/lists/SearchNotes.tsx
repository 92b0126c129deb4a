import type { ReactNode } from 'react';

import { EmptyState, Text } from '@/components/ui';
import type { Query } from '@/lib/search';

/** Nothing, unless the query is one character short of a search. */
export function KeepTyping({ query }: { query: Query }) {
  if (query.state !== 'short') return null;
  return (
    <Text aria-live="polite" variant="caption" tone="muted" centred>
      Keep typing: a search needs two characters.
    </Text>
  );
}

interface Props {
  query: Query;
  compact?: boolean;
  /** A way to matches elsewhere. */
  children?: ReactNode;
}

export function NoMatches({ query, compact, children }: Props) {
  return (
    <EmptyState
      glyph="text-search"
      title={`No matches for '${query.text}'.`}
      detail={children ? undefined : 'Check the spelling, or try a shorter word.'}
      compact={compact}
    >
      {children}
    </EmptyState>
  );
}
