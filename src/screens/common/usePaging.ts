import { useState } from 'react';

const FIRST_PAGE = 60;

/** How many rows a long list asks the ledger for. It doubles near the end, so opening costs the same at any size. */
export function usePaging(): {
  limit: number;
  showMore: (shown: number) => void;
} {
  const [limit, setLimit] = useState(FIRST_PAGE);
  return { limit, showMore: shown => setLimit(Math.max(limit, shown * 2)) };
}
