import { getVehicleName } from '../../../domain/vehicles';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { MissingScreen } from '../../components/MissingScreen';
import { QueryState } from '../../components/QueryState';
import { Screen } from '../../components/Screen';
import { ScrollBody } from '../../components/ScrollBody';
import { useAccount, useVehicle } from '../../context/AccountContext';
import { askConfirmation } from '../../feedback/confirmation';
import { showToast } from '../../feedback/toast';
import { useAction } from '../../hooks/useAction';
import { useOutgoingTransfer } from '../../hooks/useSharing';
import { usePullToRefresh } from '../../hooks/useSync';
import { decideTransfer } from '../../services/sharing';
import { SHARING_ERROR_MESSAGES } from './sharingTexts';
import { TransferCard } from './TransferCard';
import { TransferForm } from './TransferForm';
import { TransferTerms } from './TransferTerms';
import { UnconfirmedTripsWarning } from './UnconfirmedTripsWarning';

function PendingTransfer({ transfer }) {
  const account = useAccount();
  const refresh = usePullToRefresh();

  const cancel = useAction(
    async () => {
      const isConfirmed = await askConfirmation({
        title: 'Cancel the transfer?',
        message: `${transfer.toEmail} can no longer accept it.`,
        confirmLabel: 'Cancel transfer',
        cancelLabel: 'Keep it',
      });
      if (!isConfirmed) return;
      await decideTransfer(account, transfer.id, 'cancel');
      showToast('Transfer cancelled.');
    },
    { errorMessages: SHARING_ERROR_MESSAGES },
  );

  return (
    <ScrollBody refresh={refresh}>
      <UnconfirmedTripsWarning />
      <TransferCard transfer={transfer} message={`Waiting for ${transfer.toEmail} to accept.`}>
        <Button
          variant="secondary"
          isCompact
          label="Cancel the transfer"
          isLoading={cancel.isRunning}
          onPress={() => cancel.run()}
        />
      </TransferCard>
      <Card>
        <TransferTerms />
      </Card>
    </ScrollBody>
  );
}

export function TransferScreen({ route }) {
  const { vehicleId } = route.params;
  const vehicle = useVehicle(vehicleId);
  const query = useOutgoingTransfer(vehicleId);
  if (!vehicle?.access.canManage) return <MissingScreen subject="vehicle" />;

  const screenProps = { title: 'Transfer', subtitle: getVehicleName(vehicle) };
  if (query.data !== undefined && query.data?.status !== 'pending') {
    return (
      <TransferForm vehicle={vehicle} previousTransfer={query.data} screenProps={screenProps} />
    );
  }
  return (
    <Screen {...screenProps}>
      <QueryState query={query}>{(transfer) => <PendingTransfer transfer={transfer} />}</QueryState>
    </Screen>
  );
}
