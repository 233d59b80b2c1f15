import { useCatchUp } from './hooks/useCatchUp';
import { useReminderPlan } from './hooks/useReminderPlan';

/** Keeps postings and reminders up to date for as long as the app is open. Mount it once. */
export function useSchedules(): void {
  useCatchUp();
  useReminderPlan();
}
