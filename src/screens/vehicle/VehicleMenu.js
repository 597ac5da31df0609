import { useNavigation } from '@react-navigation/native';
import ArrowRightLeft from 'lucide-react-native/icons/arrow-right-left';
import Download from 'lucide-react-native/icons/download';
import Pencil from 'lucide-react-native/icons/pencil';
import Repeat from 'lucide-react-native/icons/repeat';
import Trash from 'lucide-react-native/icons/trash';
import Upload from 'lucide-react-native/icons/upload';
import Users from 'lucide-react-native/icons/users';

import { getVehicleName } from '../../../domain/vehicles';
import { ActionSheet } from '../../components/ActionSheet';
import { useAccount } from '../../context/AccountContext';
import { askConfirmation } from '../../feedback/confirmation';
import { showToast } from '../../feedback/toast';
import { useAction } from '../../hooks/useAction';
import { useLeaveScreen } from '../../hooks/useLeaveScreen';
import { deleteVehicle } from '../../services/vehicles';

export function VehicleMenu({ vehicle, isOpen, onClose }) {
  const navigation = useNavigation();
  const leaveScreen = useLeaveScreen();
  const account = useAccount();
  const { canEdit, canManage, canWrite } = vehicle.access;
  const name = getVehicleName(vehicle);

  const remove = useAction(async () => {
    const isConfirmed = await askConfirmation({
      title: `Delete ${name}?`,
      message:
        'Its records, documents and reminders are deleted for everyone. This can’t be undone.',
      requiredText: 'delete',
      confirmLabel: 'Delete vehicle',
    });
    if (!isConfirmed) return;
    // Leaving first keeps the screen from rendering its vehicle as missing.
    leaveScreen();
    await deleteVehicle(account, vehicle.id);
    showToast(`${name} deleted.`);
  });

  const createLink = (label, icon, routeName) => ({
    label,
    icon,
    onPress: () => navigation.navigate(routeName, { vehicleId: vehicle.id }),
  });

  return (
    <ActionSheet
      isOpen={isOpen}
      title={name}
      onClose={onClose}
      actions={[
        canEdit && createLink('Edit vehicle', Pencil, 'VehicleEditor'),
        createLink('Recurring expenses', Repeat, 'RecurringExpenses'),
        createLink(canManage ? 'Share' : 'Members', Users, 'Share'),
        canManage && createLink('Transfer', ArrowRightLeft, 'Transfer'),
        canWrite && createLink('Import', Download, 'Import'),
        createLink('Export', Upload, 'Export'),
        canManage && { label: 'Delete', icon: Trash, isDestructive: true, onPress: remove.run },
      ]}
    />
  );
}
