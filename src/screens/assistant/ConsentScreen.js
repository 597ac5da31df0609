import { Screen } from '../../components/Screen';
import { useLeaveScreen } from '../../hooks/useLeaveScreen';
import { Consent } from './Consent';

export function ConsentScreen() {
  const leaveScreen = useLeaveScreen();
  return (
    <Screen title="AI consent" leading="close">
      <Consent onAccepted={leaveScreen} onDecline={leaveScreen} />
    </Screen>
  );
}
