import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../ui/Button';
import { Row } from '../ui/Row';
import { Sheet } from '../ui/Sheet';
import { isLong, type Option, OptionList } from './OptionList';

interface MultiOptionSheetProps<Id extends string> {
  visible: boolean;
  title: string;
  options: readonly Option<Id>[];
  value: readonly Id[];
  /** Called on every tap, so closing the sheet loses nothing. */
  onChange: (ids: Id[]) => void;
  onClose: () => void;
}

export function MultiOptionSheet<Id extends string>({
  options,
  value,
  onChange,
  ...sheet
}: MultiOptionSheetProps<Id>): ReactElement {
  const { t } = useTranslation();

  function toggle(id: Id): void {
    onChange(
      value.includes(id) ? value.filter(other => other !== id) : [...value, id],
    );
  }

  return (
    <Sheet
      {...sheet}
      scroll={false}
      tall={isLong(options)}
      footer={
        <Row wrap>
          <Button
            grow
            variant="secondary"
            label={t('common.clear')}
            disabled={value.length === 0}
            onPress={() => onChange([])}
            testID="options-clear"
          />
          <Button
            grow
            label={t('common.done')}
            onPress={sheet.onClose}
            testID="options-done"
          />
        </Row>
      }
    >
      <OptionList
        role="checkbox"
        options={options}
        isChosen={id => value.includes(id)}
        onPress={toggle}
      />
    </Sheet>
  );
}
