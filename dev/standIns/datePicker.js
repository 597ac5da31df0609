import { useState } from 'react';

import { toLocalDate } from '../../domain/dates';
import { Dialog } from '../../src/components/Dialog';
import { TextField } from '../../src/components/form/TextField';

const toTimeText = (value) => value.toTimeString().slice(0, 5);

function TypedPicker({ title, mode, value, minimumDate, maximumDate, onConfirm, onCancel }) {
  const isDate = mode === 'date';
  const [text, setText] = useState(isDate ? toLocalDate(value) : toTimeText(value));
  const selection = new Date(
    isDate ? `${text}T${toTimeText(value)}` : `${toLocalDate(value)}T${text}`,
  );
  const isAllowed =
    selection >= (minimumDate ?? selection) && selection <= (maximumDate ?? selection);
  return (
    <Dialog
      title={title}
      confirmLabel="Done"
      isConfirmDisabled={!isAllowed}
      onConfirm={() => onConfirm(selection)}
      onCancel={onCancel}
    >
      <TextField
        label={isDate ? 'YYYY-MM-DD' : 'HH:MM'}
        value={text}
        onChangeText={setText}
        autoFocus
      />
    </Dialog>
  );
}

/** Stands in for the system's date and time pickers with a text field. */
export function createDatePickerStandIn() {
  return { Picker: TypedPicker };
}
