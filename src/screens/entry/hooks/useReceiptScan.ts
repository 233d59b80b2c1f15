import { type ComponentType, useEffect, useRef, useState } from 'react';
import { Keyboard } from 'react-native';
import { useFormats } from '../../../components/format/useFormats';
import type { ReceiptSuggestion } from '../../../formats/receipt/types';
import { amountToText } from '../../../ledger/money';
import { receiptCamera } from '../../../services/receiptCamera';
import type { ViewfinderProps } from '../../../services/receiptCamera/types';
import { receiptReader } from '../../../services/receiptReader';
import { suggestFromPhoto } from '../../../services/receiptReader/suggest';
import { whileInSystemUi } from '../../../state/lock/systemUi';
import { currentDay } from '../../../state/stamps';
import type { ChangeValues, EntryValues } from '../entryValues';

/** What was read, in the currency that the account had then. */
export type Found = ReceiptSuggestion & { currency: string };

type ScanStatus =
  | { kind: 'idle' | 'reading' | 'unreadable' | 'denied' | 'failed' }
  | { kind: 'filled' | 'offered'; found: Found }
  | { kind: 'camera'; Viewfinder: ComponentType<ViewfinderProps> };

export interface ReceiptScan {
  status: ScanStatus;
  start(): Promise<void>;
  /** Attaches a photo and reads it. */
  accept(jpegBase64: string): Promise<void>;
  fill(found: Found): void;
  fail(): void;
  closeCamera(): void;
  removePhoto(): void;
}

/** Takes a photo and fills the form from it. An amount that was typed is replaced only on request. */
export function useReceiptScan(
  { amount }: Pick<EntryValues, 'amount'>,
  onChange: ChangeValues,
  currency: string,
): ReceiptScan {
  const { locale } = useFormats();
  const [status, setStatus] = useState<ScanStatus>({ kind: 'idle' });
  const amountNow = useRef(amount);
  // The photo that is being read. A result for any other is dropped.
  const awaited = useRef<string | null>(null);
  useEffect(() => {
    amountNow.current = amount;
  }, [amount]);
  useEffect(
    () => () => {
      awaited.current = null;
    },
    [],
  );

  function fill(found: Found): void {
    const { totalMinor, date } = found;
    onChange({
      ...(totalMinor && {
        amount: amountToText(totalMinor, found.currency, locale),
      }),
      ...(date && { date }),
    });
    setStatus({ kind: 'filled', found });
  }

  async function accept(jpegBase64: string): Promise<void> {
    awaited.current = jpegBase64;
    onChange({ photo: { jpegBase64 } });
    setStatus({ kind: 'reading' });
    const context = { currency, locale, today: currentDay() };
    const read = await suggestFromPhoto(receiptReader, jpegBase64, context);
    if (awaited.current !== jpegBase64) {
      return;
    }
    if (!read) {
      setStatus({ kind: 'unreadable' });
    } else if (amountNow.current.trim() === '') {
      fill({ ...read, currency });
    } else {
      setStatus({ kind: 'offered', found: { ...read, currency } });
    }
  }

  const fail = (): void => setStatus({ kind: 'failed' });

  async function start(): Promise<void> {
    Keyboard.dismiss();
    const opening = await whileInSystemUi(() => receiptCamera.open()).catch(
      fail,
    );
    if (opening?.kind === 'photo') {
      await accept(opening.jpegBase64);
    } else if (opening?.kind === 'viewfinder') {
      awaited.current = null;
      setStatus({ kind: 'camera', Viewfinder: opening.Viewfinder });
    } else if (opening?.kind === 'denied') {
      setStatus({ kind: 'denied' });
    }
  }

  return {
    ...{ status, start, accept, fill, fail },
    closeCamera: () => setStatus({ kind: 'idle' }),
    removePhoto() {
      awaited.current = null;
      onChange({ photo: null });
      setStatus({ kind: 'idle' });
    },
  };
}
