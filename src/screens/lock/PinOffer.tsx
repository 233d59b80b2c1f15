import type { ReactElement } from 'react';

export function PinOffer(): ReactElement | null {
  return null;
}
