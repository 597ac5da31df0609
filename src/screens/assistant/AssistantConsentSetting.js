import { useNavigation } from '@react-navigation/native';
import MessageCircle from 'lucide-react-native/icons/message-circle';

import { toLocalDate } from '../../../domain/dates';
import { SwitchRow } from '../../components/SwitchRow';
import { useAccount, useFormatter, useUser } from '../../context/AccountContext';
import { askConfirmation } from '../../feedback/confirmation';
import { showToast } from '../../feedback/toast';
import { useAction } from '../../hooks/useAction';
import { withdrawConsent } from '../../services/assistant';

const WITHDRAWAL_QUESTION = {
  title: 'Withdraw consent?',
  message: 'Your conversation with the assistant is deleted from the server. Your logbook stays.',
  confirmLabel: 'Withdraw',
};

export function AssistantConsentSetting() {
  const navigation = useNavigation();
  const account = useAccount();
  const { aiConsentAt } = useUser();
  const { formatDate } = useFormatter();
  const withdraw = useAction(async () => {
    if (!(await askConfirmation(WITHDRAWAL_QUESTION))) return;
    await withdrawConsent(account);
    showToast('Consent withdrawn and conversation deleted.');
  });

  return (
    <SwitchRow
      icon={MessageCircle}
      title="AI consent"
      subtitle={
        aiConsentAt
          ? `Accepted on ${formatDate(toLocalDate(aiConsentAt))}`
          : 'The assistant can’t read your logbook'
      }
      value={aiConsentAt !== null}
      onChange={(isOn) => (isOn ? navigation.navigate('AssistantConsent') : withdraw.run())}
    />
  );
}
