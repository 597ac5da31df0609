import { FREE_RECORD_LIMIT } from '../../../domain/plans';
import { getTransferRestriction } from '../../../domain/sharing';
import { ButtonRow } from '../../components/ButtonRow';
import { useAccount, useIsPremium, useVehicles } from '../../context/AccountContext';
import { askConfirmation } from '../../feedback/confirmation';
import { showToast } from '../../feedback/toast';
import { useAction } from '../../hooks/useAction';
import { useIncomingTransfers } from '../../hooks/useSharing';
import { decideTransfer } from '../../services/sharing';
import { SHARING_ERROR_MESSAGES } from './sharingTexts';
import { TransferCard } from './TransferCard';

const RESTRICTION_MESSAGES = {
  vehicle:
    'You already have the free plan’s vehicle, so this one is read-only until you get Premium. Nothing is lost.',
  records: `On the free plan, its first ${FREE_RECORD_LIMIT} records can be edited and the rest are read-only. Nothing is lost.`,
};

/** For a sender without a name, `fromName` only repeats the start of the address. */
function describeSender({ fromName, fromEmail }) {
  return fromEmail.startsWith(`${fromName}@`) ? fromEmail : `${fromName} (${fromEmail})`;
}

function IncomingTransfer({ transfer }) {
  const account = useAccount();
  const isPremium = useIsPremium();
  const ownedVehicleCount = useVehicles().filter(({ role }) => role === 'owner').length;
  const { id, vehicleName, entityCounts } = transfer;
  const options = { errorMessages: SHARING_ERROR_MESSAGES };

  const accept = useAction(async () => {
    const recordCount = entityCounts.record;
    const restriction = getTransferRestriction({ isPremium, ownedVehicleCount, recordCount });
    const isConfirmed =
      !restriction ||
      (await askConfirmation({
        title: `Accept ${vehicleName}?`,
        message: RESTRICTION_MESSAGES[restriction],
        confirmLabel: 'Accept',
      }));
    if (!isConfirmed) return;
    await decideTransfer(account, id, 'accept');
    showToast(`${vehicleName} is now yours.`);
  }, options);

  const decline = useAction(async () => {
    const isConfirmed = await askConfirmation({
      title: `Decline ${vehicleName}?`,
      message: `It stays with ${describeSender(transfer)}.`,
      confirmLabel: 'Decline',
    });
    if (isConfirmed) await decideTransfer(account, id, 'decline');
  }, options);

  const getButtonProps = (action) => ({ isLoading: action.isRunning, onPress: () => action.run() });

  return (
    <TransferCard
      transfer={transfer}
      message={`${describeSender(transfer)} wants to transfer this vehicle to you.`}
    >
      <ButtonRow
        isCompact
        buttons={[
          { variant: 'secondary', label: 'Decline', ...getButtonProps(decline) },
          { label: 'Accept', ...getButtonProps(accept) },
        ]}
      />
    </TransferCard>
  );
}

/** The Garage works offline, so a list that did not load shows nothing. */
export function IncomingTransfers() {
  const { data: transfers = [] } = useIncomingTransfers();
  return transfers.map((transfer) => <IncomingTransfer key={transfer.id} transfer={transfer} />);
}
