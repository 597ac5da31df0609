import { useNavigation } from '@react-navigation/native';
import CircleCheck from 'lucide-react-native/icons/circle-check';

import { joinDetails } from '../../../domain/formatting/records';
import { capitalizeText, formatServiceOdometer } from '../../../domain/formatting/reminders';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { SectionHeader } from '../../components/SectionHeader';
import { useFormatter } from '../../context/AccountContext';

// Older services remain in History.
const MAX_ROW_COUNT = 10;

export function CompletionList({ completions }) {
  const navigation = useNavigation();
  const formatter = useFormatter();
  if (completions.length === 0) return null;

  const latestCompletions = completions.slice(-MAX_ROW_COUNT).reverse();
  return (
    <>
      <SectionHeader title="Last done" />
      <Card isList>
        {latestCompletions.map(({ id: recordId, ...completion }, index) => (
          <ListRow
            key={recordId ?? index}
            icon={CircleCheck}
            title={formatter.formatDate(completion.date)}
            subtitle={joinDetails(
              capitalizeText(formatServiceOdometer(completion, formatter)),
              !recordId && 'No record',
            )}
            hasDivider={index > 0}
            onPress={recordId && (() => navigation.navigate('RecordDetail', { recordId }))}
          />
        ))}
      </Card>
    </>
  );
}
