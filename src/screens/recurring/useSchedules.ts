export function useSchedules(): void {}
