import type { ComponentProps, ReactElement } from 'react';
import {
  type Control,
  type FieldPathByValue,
  type FieldValues,
  useController,
} from 'react-hook-form';
import type * as z from 'zod';
import { AmountField } from '../../components/forms/AmountField';
import { TextField } from '../../components/forms/TextField';
import { type AmountRule, useFieldRules } from './useFieldRules';

type Bound<Values extends FieldValues, Props> = Omit<
  Props,
  'value' | 'onChange' | 'error'
> & {
  control: Control<Values>;
  name: FieldPathByValue<Values, string>;
};

/** Makes a value set from code count as typed, so that leaving the form asks first. */
export const EDITED = { shouldDirty: true };

/** A text field of a form, checked by one of the schema's rules. */
export function FormText<Values extends FieldValues>({
  control,
  name,
  rule,
  ...props
}: Bound<Values, ComponentProps<typeof TextField>> & {
  rule: z.ZodType;
}): ReactElement {
  const { check } = useFieldRules();
  const { field, fieldState } = useController({
    control,
    name,
    rules: { validate: text => check(rule, text) },
  });
  return (
    <TextField
      {...props}
      ref={field.ref}
      value={field.value}
      onChange={field.onChange}
      error={fieldState.error?.message}
    />
  );
}

/** An amount field of a form. Its value stays text until `readAmount` reads it. */
export function FormAmount<Values extends FieldValues>({
  control,
  name,
  rule,
  ...props
}: Bound<Values, ComponentProps<typeof AmountField>> & {
  rule?: AmountRule;
}): ReactElement {
  const { checkAmount } = useFieldRules();
  const { field, fieldState } = useController({
    control,
    name,
    rules: { validate: text => checkAmount(text, props.currency, rule) },
  });
  return (
    <AmountField
      {...props}
      ref={field.ref}
      value={field.value}
      onChange={field.onChange}
      error={fieldState.error?.message}
    />
  );
}
