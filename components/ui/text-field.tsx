import type { ReactElement, ReactNode } from 'react';
import { useController, type FieldPathByValue, type FieldValues } from 'react-hook-form';
import { Field } from './field';
import { Input, type InputProps } from './input';
import { Text } from './text';

/** The counter appears from this fraction of the limit. */
const COUNTER_THRESHOLD = 0.8;

interface TextFieldProps<Values extends FieldValues> extends Omit<InputProps, 'aria-label'> {
  name: FieldPathByValue<Values, string | null>;
  label: string;
  /** In code points. The schema enforces it: `maxLength` would silently cut pasted text. */
  characterLimit?: number;
  children?: ReactNode;
}

/** A text input bound to the enclosing react-hook-form FormProvider. */
export function TextField<Values extends FieldValues>({
  name,
  label,
  characterLimit = Infinity,
  children,
  ...inputProps
}: TextFieldProps<Values>): ReactElement {
  const {
    field: { ref, value, onChange },
    fieldState: { error },
  } = useController<Values>({ name });
  const text = (value as string | null) ?? '';
  const characterCount = [...text].length;

  return (
    <Field ref={ref} label={label} error={error?.message}>
      <Input
        aria-label={label}
        value={text}
        isInvalid={Boolean(error)}
        onChangeText={onChange}
        {...inputProps}
      />
      {characterCount >= characterLimit * COUNTER_THRESHOLD && (
        <Text
          variant="caption"
          align="right"
          color={characterCount > characterLimit ? 'destructive' : 'mutedForeground'}
        >
          {`${characterCount}/${characterLimit}`}
        </Text>
      )}
      {children}
    </Field>
  );
}
