import { FIELD_IN_ROW, FieldRow } from '../../components/form/Field';
import { SelectField } from '../../components/form/SelectField';
import { CategoryField } from '../../components/record/CategoryField';
import { RECURRENCE_OPTIONS } from '../../components/record/recurrenceOptions';
import {
  AmountField,
  OdometerField,
  RecordDateField,
  TitleField,
  VendorField,
} from './commonFields';
import { ReminderField } from './ReminderField';
import { RepeatedExpenseChips } from './ShortcutChips';

const REPEAT_OPTIONS = [{ value: null, label: 'Never' }, ...RECURRENCE_OPTIONS];

export function ExpenseFields({ editor }) {
  const { formValues, setValues, original, shouldFocus } = editor;
  return (
    <>
      <FieldRow>
        <AmountField editor={editor} autoFocus={shouldFocus} style={FIELD_IN_ROW} />
        <RecordDateField editor={editor} style={FIELD_IN_ROW} />
      </FieldRow>
      {original ? null : <RepeatedExpenseChips editor={editor} />}
      <CategoryField value={formValues.category} onChange={(category) => setValues({ category })} />
      <ReminderField editor={editor} />
      {original ? null : (
        <SelectField
          label="Repeats"
          options={REPEAT_OPTIONS}
          value={formValues.intervalMonths}
          onChange={(intervalMonths) => setValues({ intervalMonths })}
        />
      )}
      <TitleField editor={editor} label="Description" placeholder="Optional" nextName="vendor" />
      <VendorField editor={editor} label="Paid to" />
      <OdometerField editor={editor} placeholder="Optional" />
    </>
  );
}
