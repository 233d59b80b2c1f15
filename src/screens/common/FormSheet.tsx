import type { ReactElement, ReactNode } from 'react';
import { Sheet } from '../../components/ui/Sheet';
import { SaveButton } from './SaveButton';
import { useAskToDiscard } from './useDiscardGuard';
import type { FormSave } from './useFormSave';

interface FormSheetProps {
  title: string;
  saving: FormSave;
  saveLabel?: string;
  isDirty: boolean;
  onSave: () => void;
  onClose: () => void;
  children: ReactNode;
}

/** A small form in a sheet. Render it only while it is open. */
export function FormSheet({
  title,
  saving,
  saveLabel,
  isDirty,
  onSave,
  onClose,
  children,
}: FormSheetProps): ReactElement {
  const askToDiscard = useAskToDiscard();
  return (
    <Sheet
      visible
      title={title}
      onClose={() => askToDiscard(isDirty, onClose)}
      footer={
        <SaveButton
          saving={saving}
          label={saveLabel}
          onPress={onSave}
          testID="sheet-save"
        />
      }
    >
      {children}
    </Sheet>
  );
}
