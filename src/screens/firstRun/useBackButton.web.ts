/** A browser has no such button, and react-native-web logs an error for a listener. */
export const useBackButton: (onBack: (() => void) | null) => void = () => {};
