import { useController } from 'react-hook-form';

import { TextField } from './TextField';

/**
 * A TextField bound to the field `name` of a react-hook-form `form`.
 * `nextName` is the field that the keyboard's Next key moves to.
 */
export function FormTextField({ form, name, nextName, rules, onChangeText, ...props }) {
  const { field, fieldState } = useController({ control: form.control, name, rules });
  const { ref, value, onChange, onBlur } = field;

  function changeText(text) {
    onChange(text);
    onChangeText?.(text);
  }

  const nextKeyProps = nextName && {
    returnKeyType: 'next',
    submitBehavior: 'submit',
    onSubmitEditing: () => form.setFocus(nextName),
  };

  return (
    <TextField
      ref={ref}
      value={value}
      error={fieldState.error?.message}
      returnKeyType={props.multiline ? undefined : 'done'}
      onChangeText={changeText}
      onBlur={onBlur}
      {...nextKeyProps}
      {...props}
    />
  );
}
