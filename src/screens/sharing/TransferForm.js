import { useNavigation } from '@react-navigation/native';
import Info from 'lucide-react-native/icons/info';
import Upload from 'lucide-react-native/icons/upload';
import { useForm } from 'react-hook-form';

import { normalizeEmail } from '../../../domain/preferences';
import { TRANSFER_LIFETIME_DAYS } from '../../../domain/sharing';
import { getVehicleName } from '../../../domain/vehicles';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { FormScreen } from '../../components/form/FormScreen';
import { useAccount } from '../../context/AccountContext';
import { askConfirmation } from '../../feedback/confirmation';
import { useAction } from '../../hooks/useAction';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { startTransfer } from '../../services/sharing';
import { RecipientField, setRecipientError } from './RecipientField';
import { TransferTerms } from './TransferTerms';
import { UnconfirmedTripsWarning } from './UnconfirmedTripsWarning';

const OUTCOME_MESSAGES = {
  declined: (email) => `${email} declined your last transfer.`,
  expired: (email) => `Your transfer to ${email} expired without an answer.`,
};

export function TransferForm({ vehicle, previousTransfer, screenProps }) {
  const navigation = useNavigation();
  const account = useAccount();
  const form = useForm({ defaultValues: { email: '' } });
  useLeaveGuard(form.formState.isDirty);
  const outcome = OUTCOME_MESSAGES[previousTransfer?.status]?.(previousTransfer.toEmail);

  const send = useAction(
    form.handleSubmit(async ({ email }) => {
      const isConfirmed = await askConfirmation({
        title: `Transfer ${getVehicleName(vehicle)}?`,
        message: `Once ${normalizeEmail(email)} accepts, its history and documents are theirs and it leaves your Garage. You can cancel until then.`,
        confirmLabel: 'Transfer',
      });
      if (isConfirmed) await startTransfer(account, vehicle.id, email);
    }),
    { onError: (error) => setRecipientError(form, error) },
  );

  return (
    <FormScreen {...screenProps} leading="back" submit={send} submitLabel="Send transfer">
      {outcome ? (
        <Banner icon={Info} tone="warning">
          {outcome}
        </Banner>
      ) : null}
      <UnconfirmedTripsWarning />
      <RecipientField
        form={form}
        label="New owner’s e-mail"
        hint={`They have ${TRANSFER_LIFETIME_DAYS} days to accept. Until then, nothing changes.`}
      />
      <TransferTerms />
      <Button
        variant="secondary"
        icon={Upload}
        label="Export a copy first"
        onPress={() => navigation.navigate('Export', { vehicleId: vehicle.id })}
      />
    </FormScreen>
  );
}
