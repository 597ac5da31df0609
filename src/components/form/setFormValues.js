/** Sets several fields of a react-hook-form `form` as the user would. */
export function setFormValues(form, values) {
  const options = { shouldDirty: true, shouldValidate: form.formState.isSubmitted };
  Object.entries(values).forEach(([name, value]) => form.setValue(name, value, options));
}
