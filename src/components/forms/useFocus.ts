import { useState } from 'react';

interface Focus {
  focused: boolean;
  handlers: { onFocus: () => void; onBlur: () => void };
}

export function useFocus(onBlur?: () => void): Focus {
  const [focused, setFocused] = useState(false);
  return {
    focused,
    handlers: {
      onFocus: () => setFocused(true),
      onBlur: () => {
        setFocused(false);
        onBlur?.();
      },
    },
  };
}
