import type { ReactNode } from 'react';
import { useController, useFormContext, type FieldPathByValue } from 'react-hook-form';
import { TextField, type TextFieldProps } from '../../../../shared/ui';
import type { ContactFields } from '../../model/contact';

type TextFieldName = FieldPathByValue<ContactFields, string>;

interface ContactTextFieldProps extends TextFieldProps {
  name: TextFieldName;
  /** The field that the keyboard's Next key focuses. */
  nextName?: TextFieldName;
}

/** A `TextField` bound to the surrounding `FormProvider`. */
export function ContactTextField({ name, nextName, ...props }: ContactTextFieldProps): ReactNode {
  const { control, setFocus } = useFormContext<ContactFields>();
  const { field, fieldState } = useController({ control, name });
  const nextKeyProps: Partial<TextFieldProps> | undefined = nextName && {
    enterKeyHint: 'next',
    submitBehavior: 'submit',
    onSubmitEditing: () => setFocus(nextName),
  };
  return (
    <TextField
      autoCapitalize="words"
      autoCorrect={false}
      // These are another person's details, which the system's autofill must not offer or store.
      autoComplete="off"
      {...nextKeyProps}
      {...props}
      ref={field.ref}
      value={field.value}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      errorMessage={fieldState.error?.message}
    />
  );
}
