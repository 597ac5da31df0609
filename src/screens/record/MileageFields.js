import { OdometerField, RecordDateField } from './commonFields';

export function MileageFields({ editor }) {
  return (
    <>
      <OdometerField editor={editor} autoFocus={editor.shouldFocus} />
      <RecordDateField editor={editor} />
    </>
  );
}
