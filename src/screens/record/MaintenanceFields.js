import { FIELD_IN_ROW, FieldRow } from '../../components/form/Field';
import { PartSelector } from '../parts/PartSelector';
import {
  AmountField,
  OdometerField,
  RecordDateField,
  TitleField,
  VendorField,
} from './commonFields';
import { ReminderField } from './ReminderField';

export function MaintenanceFields({ editor }) {
  const { vehicle, formValues, setValues, confidences } = editor;
  return (
    <>
      <TitleField
        editor={editor}
        label="What was done"
        placeholder="Oil change, new tyres…"
        nextName="odometer"
      />
      <OdometerField editor={editor} nextName="amount" />
      <FieldRow>
        <AmountField editor={editor} style={FIELD_IN_ROW} />
        <RecordDateField editor={editor} style={FIELD_IN_ROW} />
      </FieldRow>
      <PartSelector
        vehicle={vehicle}
        value={formValues.partIds}
        confidence={confidences.partIds}
        onChange={(partIds) => setValues({ partIds })}
      />
      <ReminderField editor={editor} />
      <VendorField editor={editor} label="Workshop" />
    </>
  );
}
