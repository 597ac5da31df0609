import MessageCircle from 'lucide-react-native/icons/message-circle';

import { PremiumLock } from '../../components/PremiumLock';
import { Screen } from '../../components/Screen';
import { useIsPremium, useUser } from '../../context/AccountContext';
import { ChatScreen } from './ChatScreen';
import { Consent } from './Consent';

const BENEFITS = [
  'When something was last done, and what it cost',
  'What is due next, and how to prepare',
  'Spending, consumption and distance for any period',
  'Answers that link to your own records',
];

export function AssistantScreen({ navigation }) {
  const isPremium = useIsPremium();
  const { aiConsentAt } = useUser();
  if (isPremium && aiConsentAt !== null) return <ChatScreen />;

  return (
    <Screen title="Assistant" leading="menu">
      {isPremium ? (
        <Consent onDecline={() => navigation.navigate('Garage')} />
      ) : (
        <PremiumLock
          icon={MessageCircle}
          title="Ask your logbook"
          message="The assistant answers questions about your vehicles in plain words."
          benefits={BENEFITS}
        />
      )}
    </Screen>
  );
}
