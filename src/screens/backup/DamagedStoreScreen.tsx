import type { ReactElement } from 'react';

export function DamagedStoreScreen(_props: {
  error: unknown;
}): ReactElement | null {
  return null;
}
