import type { ReactElement } from 'react';

export function FirstRunPinStep(_props: {
  onDone: () => void;
}): ReactElement | null {
  return null;
}
