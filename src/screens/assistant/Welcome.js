import MessageCircle from 'lucide-react-native/icons/message-circle';

import { SUGGESTED_QUESTIONS } from '../../../domain/assistant';
import { Card } from '../../components/Card';
import { IconHeading } from '../../components/IconHeading';
import { ListRow } from '../../components/ListRow';
import { ScrollBody } from '../../components/ScrollBody';
import { SectionHeader } from '../../components/SectionHeader';

export function Welcome({ onAsk }) {
  return (
    <ScrollBody>
      <IconHeading
        icon={MessageCircle}
        tone="primary"
        title="Ask your logbook"
        message="Answers link to your own records."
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
