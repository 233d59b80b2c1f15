import { createContext } from 'react';

/** True while the lock covers the app. Native modals would show above it, so they hide. */
export const CoveredContext = createContext(false);
