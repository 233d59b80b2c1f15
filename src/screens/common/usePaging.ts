import { useState } from 'react';

const FIRST_PAGE = 60;

/**
 * How many rows a long list asks the ledger for. It doubles near the end, so opening
 * costs the same at any size, and starts again with each new `query`.
 */
export function usePaging(query?: unknown): {
  limit: number;
  showMore: (shown: number) => void;
} {
  const [paged, setPaged] = useState({ query, limit: FIRST_PAGE });
  const limit = paged.query === query ? paged.limit : FIRST_PAGE;
  return {
    limit,
    showMore: shown => {
      if (shown >= limit) {
        setPaged({ query, limit: limit * 2 });
      }
    },
  };
}
