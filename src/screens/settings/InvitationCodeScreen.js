import { useForm } from 'react-hook-form';

import { AppText } from '../../components/AppText';
import { FormScreen } from '../../components/form/FormScreen';
import { FormTextField } from '../../components/form/FormTextField';
import { colors } from '../../constants/theme';
import { useAccount } from '../../context/AccountContext';
import { describeError } from '../../feedback/errorMessages';
import { showToast } from '../../feedback/toast';
import { useAction } from '../../hooks/useAction';
import { redeemInvitationCode } from '../../services/sharing';

const INVALID_CODE_MESSAGE = 'That code is wrong, already used or expired. Check the e-mail.';

const ERROR_MESSAGES = {
  invalid_invitation_code: INVALID_CODE_MESSAGE,
  validation_failed: INVALID_CODE_MESSAGE,
  already_member: 'This vehicle is already in your Garage.',
};

const SUCCESS_MESSAGES = {
  share: 'The vehicle is now in your Garage.',
  transfer: 'The vehicle is waiting for your answer.',
};

const CODE_RULES = { validate: (text) => text.trim() !== '' || 'Enter the code from the e-mail.' };

export function InvitationCodeScreen({ navigation }) {
  const account = useAccount();
  const form = useForm({ defaultValues: { code: '' } });

  const redeem = useAction(
    form.handleSubmit(async ({ code }) => {
      const { type } = await redeemInvitationCode(account, code);
      showToast(SUCCESS_MESSAGES[type]);
      if (navigation.isFocused()) navigation.popTo('Main', { screen: 'Garage' });
    }),
    {
      onError: (error) => form.setError('code', { message: describeError(error, ERROR_MESSAGES) }),
    },
  );

  return (
    <FormScreen title="Invitation code" submit={redeem} submitLabel="Continue">
      <AppText color={colors.textSecondaryOnGrey}>
        Was a vehicle shared or transferred to another of your addresses, or do you use Apple’s Hide
        My Email? Enter the code at the end of the invitation e-mail.
      </AppText>
      <FormTextField
        form={form}
        name="code"
        label="Code"
        placeholder="XXXX-XXXX-XXXX"
        rules={CODE_RULES}
        autoCapitalize="characters"
        autoCorrect={false}
        autoFocus
        onSubmitEditing={() => redeem.run()}
      />
    </FormScreen>
  );
}
