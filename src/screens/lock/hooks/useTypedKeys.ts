/** A phone's keyboard reaches the pad's keys as buttons; only a browser reports key presses. */
export const useTypedKeys: (
  onKey: ((key: string) => void) | null,
) => void = () => {};
