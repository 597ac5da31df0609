import MessageCircle from 'lucide-react-native/icons/message-circle';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { toLocalDate } from '../../../domain/dates';
import { Sheet } from '../../components/Sheet';
import { SwitchRow } from '../../components/SwitchRow';
import { spacing } from '../../constants/theme';
import { useAccount, useFormatter, useUser } from '../../context/AccountContext';
import { askConfirmation } from '../../feedback/confirmation';
import { showToast } from '../../feedback/toast';
import { useAction } from '../../hooks/useAction';
import { withdrawConsent } from '../../services/assistant';
import { CONSENT_TITLE, ConsentButtons, ConsentTerms } from './Consent';

const WITHDRAWAL_QUESTION = {
  title: 'Withdraw consent?',
  message: 'Your conversation with the assistant is deleted from the server. Your logbook stays.',
  confirmLabel: 'Withdraw',
};

export function AssistantConsentSetting() {
  const account = useAccount();
  const { aiConsentAt } = useUser();
  const { formatDate } = useFormatter();
  const [isAsking, setIsAsking] = useState(false);
  const closeSheet = () => setIsAsking(false);
  const withdrawing = useAction(async () => {
    if (!(await askConfirmation(WITHDRAWAL_QUESTION))) return;
    await withdrawConsent(account);
    showToast('Consent withdrawn and conversation deleted');
  });

  return (
    <>
      <SwitchRow
        icon={MessageCircle}
        title="AI consent"
        subtitle={
          aiConsentAt
            ? `The assistant can read your logbook. Accepted on ${formatDate(toLocalDate(aiConsentAt))}`
            : 'The assistant can’t read your logbook'
        }
        value={aiConsentAt !== null}
        onChange={(isOn) => (isOn ? setIsAsking(true) : withdrawing.run())}
      />
      <Sheet isOpen={isAsking} title={CONSENT_TITLE} onClose={closeSheet}>
        <ConsentTerms style={styles.terms} />
        <ConsentButtons onAccepted={closeSheet} onDecline={closeSheet} />
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  terms: { paddingHorizontal: 0, paddingBottom: spacing.xl, boxShadow: 'none' },
});
