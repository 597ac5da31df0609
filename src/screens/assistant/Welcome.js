import MessageCircle from 'lucide-react-native/icons/message-circle';
import { StyleSheet, View } from 'react-native';

import { SUGGESTED_QUESTIONS } from '../../../domain/assistant';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { ScrollBody } from '../../components/ScrollBody';
import { SectionHeader } from '../../components/SectionHeader';
import { colors, spacing } from '../../constants/theme';

/** The icon, `title` and `message` that open the consent and the empty chat. */
export function Introduction({ title, message }) {
  return (
    <View style={styles.introduction}>
      <IconTile icon={MessageCircle} tone="primary" size={56} />
      <AppText role="heading" variant="title" align="center">
        {title}
      </AppText>
      <AppText variant="secondary" color={colors.textSecondaryOnGrey} align="center">
        {message}
      </AppText>
    </View>
  );
}

export function Welcome({ onAsk }) {
  return (
    <ScrollBody>
      <Introduction
        title="Ask your logbook"
        message="Answers come from your own records, and link to them."
      />
      <SectionHeader title="Try asking" />
      <Card isList>
        {SUGGESTED_QUESTIONS.map((question, index) => (
          <ListRow
            key={question}
            title={question}
            hasDivider={index > 0}
            onPress={() => onAsk(question)}
          />
        ))}
      </Card>
    </ScrollBody>
  );
}

const styles = StyleSheet.create({
  introduction: { alignItems: 'center', gap: spacing.sm, paddingVertical: spacing.sm },
});
