import Info from 'lucide-react-native/icons/info';
import LogOut from 'lucide-react-native/icons/log-out';
import UserPlus from 'lucide-react-native/icons/user-plus';
import Users from 'lucide-react-native/icons/users';

import { getVehicleName } from '../../../domain/vehicles';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { Footer } from '../../components/Footer';
import { MissingScreen } from '../../components/MissingScreen';
import { QueryState } from '../../components/QueryState';
import { Screen } from '../../components/Screen';
import { ScrollBody } from '../../components/ScrollBody';
import { SectionHeader } from '../../components/SectionHeader';
import { useAccount, useVehicle } from '../../context/AccountContext';
import { askConfirmation } from '../../feedback/confirmation';
import { showToast } from '../../feedback/toast';
import { useAction } from '../../hooks/useAction';
import { useMembers } from '../../hooks/useSharing';
import { usePullToRefresh } from '../../hooks/useSync';
import { leaveVehicle } from '../../services/sharing';
import { MemberRow } from './MemberRow';
import { ROLE_TEXTS, SHARING_ERROR_MESSAGES } from './sharingTexts';

function MemberSection({ title, members, canManage }) {
  if (members.length === 0) return null;
  return (
    <>
      <SectionHeader title={title} value={members.length} />
      <Card isList>
        {members.map((member, index) => (
          <MemberRow key={member.id} member={member} canManage={canManage} hasDivider={index > 0} />
        ))}
      </Card>
    </>
  );
}

function MemberList({ vehicle, members }) {
  const refresh = usePullToRefresh();
  const { canManage } = vehicle.access;
  const { label, description } = ROLE_TEXTS[vehicle.role];
  const filterByStatus = (status) => members.filter((member) => member.status === status);
  return (
    <ScrollBody refresh={refresh}>
      {canManage ? null : (
        <Banner icon={Info} title={`Your role: ${label}`}>
          {description}
        </Banner>
      )}
      <MemberSection title="Has access" members={filterByStatus('active')} canManage={canManage} />
      <MemberSection title="Invited" members={filterByStatus('pending')} canManage={canManage} />
    </ScrollBody>
  );
}

export function ShareScreen({ navigation, route }) {
  const { vehicleId } = route.params;
  const account = useAccount();
  const vehicle = useVehicle(vehicleId);
  const query = useMembers(vehicleId);

  const leave = useAction(
    async () => {
      const name = getVehicleName(vehicle);
      const isConfirmed = await askConfirmation({
        title: `Leave ${name}?`,
        message: 'It leaves your Garage until its owner invites you again. What you added stays.',
        confirmLabel: 'Leave',
      });
      if (!isConfirmed) return;
      await leaveVehicle(account, vehicleId);
      if (navigation.isFocused()) navigation.popToTop();
      showToast(`You left ${name}.`);
    },
    { errorMessages: SHARING_ERROR_MESSAGES },
  );
  // The vehicle is removed from the phone a moment before `leave` closes this screen.
  if (!vehicle && leave.isRunning) return <Screen title="Members" />;
  if (!vehicle) return <MissingScreen subject="vehicle" />;

  const { canManage } = vehicle.access;
  const inviteAction = {
    label: 'Invite someone',
    icon: UserPlus,
    onPress: () => navigation.navigate('Invite', { vehicleId }),
  };
  const leaveAction = {
    variant: 'secondary',
    label: 'Leave this vehicle',
    icon: LogOut,
    isLoading: leave.isRunning,
    onPress: () => leave.run(),
  };

  function renderMembers(members) {
    if (members.length === 1) {
      return (
        <ScrollBody>
          <EmptyState
            icon={Users}
            title="Only you, so far"
            message="Invite a relative or a colleague to follow this vehicle, or to log fuel, expenses and trips with you."
            action={inviteAction}
          />
        </ScrollBody>
      );
    }
    return (
      <>
        <MemberList vehicle={vehicle} members={members} />
        <Footer>
          <Button {...(canManage ? inviteAction : leaveAction)} />
        </Footer>
      </>
    );
  }

  return (
    <Screen title={canManage ? 'Share' : 'Members'} subtitle={getVehicleName(vehicle)}>
      <QueryState query={query}>{renderMembers}</QueryState>
    </Screen>
  );
}
