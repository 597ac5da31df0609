import BookOpenText from 'lucide-react-native/icons/book-open-text';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Server from 'lucide-react-native/icons/server';
import Trash from 'lucide-react-native/icons/trash';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { colors, spacing } from '../../constants/theme';
import { useAccount } from '../../context/AccountContext';
import { useAction } from '../../hooks/useAction';
import { acceptConsent } from '../../services/assistant';

export const CONSENT_TITLE = 'Let the assistant read your logbook?';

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

export function ConsentTerms({ style }) {
  return (
    <Card style={[styles.terms, style]}>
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

export function ConsentButtons({ onAccepted, onDecline }) {
  const account = useAccount();
  const accepting = useAction(async () => {
    await acceptConsent(account);
    onAccepted?.();
  });
  return (
    <View style={styles.row}>
      <Button variant="secondary" label="Decline" onPress={onDecline} style={styles.fill} />
      <Button
        label="Accept"
        isLoading={accepting.isRunning}
        onPress={() => accepting.run()}
        style={styles.fill}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  terms: { gap: spacing.lg },
  row: { flexDirection: 'row', gap: spacing.md },
  fill: { flex: 1 },
});
