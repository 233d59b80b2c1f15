import type { Change } from '../../ledger/changes';
import { type FormSave, useFormSave } from './useFormSave';

export interface RecordSheetProps<Saved> {
  onSaved?: (record: Saved) => void;
  onClose: () => void;
}

/** For a sheet that edits one record: once that is stored, it closes and hands the record on. */
export function useRecordSave<Saved>(
  { onSaved, onClose }: RecordSheetProps<Saved>,
  changeOf: (record: Saved) => Change,
): { saving: FormSave; saveRecord: (record: Saved) => Promise<void> } {
  const saving = useFormSave();

  async function saveRecord(record: Saved): Promise<void> {
    if (await saving.save(changeOf(record))) {
      onClose();
      onSaved?.(record);
    }
  }

  return { saving, saveRecord };
}
