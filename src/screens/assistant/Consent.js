import BookOpenText from 'lucide-react-native/icons/book-open-text';
import EyeOff from 'lucide-react-native/icons/eye-off';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Server from 'lucide-react-native/icons/server';
import Trash from 'lucide-react-native/icons/trash';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { ButtonRow } from '../../components/ButtonRow';
import { Card } from '../../components/Card';
import { Footer } from '../../components/Footer';
import { IconHeading } from '../../components/IconHeading';
import { IconTile } from '../../components/IconTile';
import { ScrollBody } from '../../components/ScrollBody';
import { colors, spacing } from '../../constants/theme';
import { useAccount } from '../../context/AccountContext';
import { useAction } from '../../hooks/useAction';
import { acceptConsent } from '../../services/assistant';

const TERMS = [
  {
    icon: BookOpenText,
    tone: 'info',
    title: 'What is shared',
    text: 'Your questions and, for the vehicles you can see: their details, records and notes, reminders, parts and trip distances.',
  },
  {
    icon: EyeOff,
    tone: 'neutral',
    title: 'What is not',
    text: 'Routes, locations, photos and documents.',
  },
  {
    icon: Server,
    tone: 'success',
    title: 'Where it is processed',
    text: 'On Kilomark’s own servers, never by an outside AI service.',
  },
  {
    icon: TriangleAlert,
    tone: 'warning',
    title: 'AI can be wrong',
    text: 'Verify important information before you act on it.',
  },
  {
    icon: Trash,
    tone: 'neutral',
    title: 'You can change your mind',
    text: 'Withdrawing consent in Settings deletes the conversation from the server.',
  },
];

function ConsentTerms() {
  return (
    <Card style={styles.terms}>
      {TERMS.map(({ icon, tone, title, text }) => (
        <View key={title} accessible style={styles.row}>
          <IconTile icon={icon} tone={tone} size={36} />
          <View style={styles.fill}>
            <AppText variant="rowTitle">{title}</AppText>
            <AppText variant="secondary" color={colors.textSecondary}>
              {text}
            </AppText>
          </View>
        </View>
      ))}
    </Card>
  );
}

/** Fills a screen with what the assistant receives, and asks for the user's consent. */
export function Consent({ onAccepted, onDecline }) {
  const account = useAccount();
  const accept = useAction(async () => {
    await acceptConsent(account);
    onAccepted?.();
  });
  return (
    <>
      <ScrollBody>
        <IconHeading
          icon={MessageCircle}
          tone="primary"
          title="Let the assistant read your logbook?"
          message="Nothing is sent to it until you accept."
        />
        <ConsentTerms />
      </ScrollBody>
      <Footer>
        <ButtonRow
          buttons={[
            { variant: 'secondary', label: 'Decline', onPress: onDecline },
            { label: 'Accept', isLoading: accept.isRunning, onPress: () => accept.run() },
          ]}
        />
      </Footer>
    </>
  );
}

const styles = StyleSheet.create({
  terms: { gap: spacing.lg },
  row: { flexDirection: 'row', gap: spacing.md },
  fill: { flex: 1 },
});
