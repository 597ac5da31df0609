import { useState } from 'react';

import { TextField } from '../../components/form/TextField';
import { useFormatter } from '../../context/AccountContext';
import { formatOdometerInput, parseOdometerInput } from '../../formatting/inputs';

/** Asks for the reading from which a file's trip distances are counted back. */
export function LastOdometerField({ vehicleKey, preview }) {
  const { distanceSymbol: units } = useFormatter();
  const { lastOdometersKm } = preview.answers;
  const [text, setText] = useState(
    formatOdometerInput(lastOdometersKm?.get(vehicleKey) ?? null, units),
  );

  function changeText(nextText) {
    setText(nextText);
    const { value = null } = parseOdometerInput(nextText, units);
    preview.setAnswer('lastOdometersKm', new Map(lastOdometersKm).set(vehicleKey, value));
  }

  return (
    <TextField
      label="Odometer at the file’s last fill-up"
      hint="The file has only trip distances. Without this reading, they give no consumption."
      unit={units}
      inputMode="numeric"
      value={text}
      error={parseOdometerInput(text, units).error}
      onChangeText={changeText}
    />
  );
}
