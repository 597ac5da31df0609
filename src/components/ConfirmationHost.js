import { useState } from 'react';

import { foldText } from '../../domain/text';
import { useConfirmationStore } from '../feedback/confirmation';
import { Dialog } from './Dialog';
import { TextField } from './form/TextField';

function ConfirmationDialog({ request: { requiredText, answer, ...question } }) {
  const [typedText, setTypedText] = useState('');
  const isTextMissing = requiredText && foldText(typedText.trim()) !== foldText(requiredText);
  return (
    <Dialog
      {...question}
      isConfirmDisabled={Boolean(isTextMissing)}
      onConfirm={() => answer(true)}
      onCancel={() => answer(false)}
    >
      {requiredText ? (
        <TextField
          label={`Type “${requiredText}” to confirm`}
          value={typedText}
          onChangeText={setTypedText}
          autoCapitalize="none"
          autoCorrect={false}
        />
      ) : null}
    </Dialog>
  );
}

/** Shows the question of `askConfirmation`. */
export function ConfirmationHost() {
  const request = useConfirmationStore((state) => state.request);
  return request ? <ConfirmationDialog request={request} /> : null;
}
