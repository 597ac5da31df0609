import { useForm } from 'react-hook-form';

import { MAX_DISPLAY_NAME_LENGTH } from '../../../domain/preferences';
import { FormScreen } from '../../components/form/FormScreen';
import { FormTextField } from '../../components/form/FormTextField';
import { useAccount, useUser } from '../../context/AccountContext';
import { useAction } from '../../hooks/useAction';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { updateUser } from '../../services/profile';

export function NameEditorScreen() {
  const account = useAccount();
  const user = useUser();
  const form = useForm({ defaultValues: { displayName: user.displayName } });
  const leaveScreen = useLeaveGuard(form.formState.isDirty);

  const save = useAction(
    form.handleSubmit(async ({ displayName }) => {
      await updateUser(account, { displayName: displayName.trim() });
      leaveScreen();
    }),
  );

  return (
    <FormScreen title="Your name" submit={save}>
      <FormTextField
        form={form}
        name="displayName"
        label="Name"
        hint="Shown to the people you share a vehicle with, and on your mileage reports."
        maxLength={MAX_DISPLAY_NAME_LENGTH}
        autoComplete="name"
        autoCapitalize="words"
        autoFocus
        onSubmitEditing={() => save.run()}
      />
    </FormScreen>
  );
}
