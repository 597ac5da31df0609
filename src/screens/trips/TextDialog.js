import { useState } from 'react';

import { Chip, ChipGroup } from '../../components/Chip';
import { Dialog } from '../../components/Dialog';
import { TextField } from '../../components/form/TextField';
import { describeError } from '../../feedback/errorMessages';
import { useAction } from '../../hooks/useAction';

/** Asks for one line of text, and passes it trimmed to `onSave`. The other props are Dialog's. */
export function TextDialog({
  label,
  initialText = '',
  maxLength,
  suggestions = [],
  onSave,
  ...dialogProps
}) {
  const [text, setText] = useState(initialText);
  const isEmpty = text.trim() === '';
  const [error, setError] = useState(null);
  const save = useAction(() => onSave(text.trim()), { onError: setError });

  return (
    <Dialog
      {...dialogProps}
      confirmLabel="Save"
      isConfirmDisabled={isEmpty}
      errorMessage={error && describeError(error)}
      onConfirm={save.run}
    >
      <TextField
        label={label}
        value={text}
        maxLength={maxLength}
        autoFocus
        onChangeText={setText}
        onSubmitEditing={isEmpty ? undefined : save.run}
      />
      {suggestions.length > 0 ? (
        <ChipGroup>
          {suggestions.map((suggestion) => (
            <Chip
              key={suggestion}
              label={suggestion}
              isSelected={text === suggestion}
              onPress={() => setText(suggestion)}
            />
          ))}
        </ChipGroup>
      ) : null}
    </Dialog>
  );
}
