import { useNavigation } from '@react-navigation/native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Crown from 'lucide-react-native/icons/crown';
import FileX from 'lucide-react-native/icons/file-x';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

import { FREE_RECORD_LIMIT } from '../../../domain/plans';
import { Banner } from '../../components/Banner';
import { Card } from '../../components/Card';
import { RecordRow } from '../../components/record/RecordRow';
import { SwitchRow } from '../../components/SwitchRow';
import { useFormatter } from '../../context/AccountContext';
import { countItems, formatGroupedCount, ItemCounts } from './ItemCounts';
import { RowProblems, useRowDescriptions } from './RowProblems';
import { Section } from './Section';

const SAMPLE_RECORD_COUNT = 3;
const REJECTED_ROWS_TITLE = 'Can’t be imported';

/** Says, above the questions, why the import would add less than the file holds. */
export function PreviewNotices({ draft, preview, counts }) {
  const { plan, rejectedRows } = preview;
  const { openRows } = useRowDescriptions(draft);
  const navigation = useNavigation();
  const formatter = useFormatter();
  const isKnown =
    countItems(counts) === 0 && plan.overLimitCount === 0 && plan.duplicateRows.length > 0;
  return (
    <>
      {plan.overLimitCount > 0 ? (
        <Banner
          icon={Crown}
          tone="warning"
          title={`${formatGroupedCount(plan.overLimitCount, 'record', formatter)} won’t fit`}
          action={{
            label: 'Premium',
            onPress: () => navigation.navigate('Paywall', { reason: 'recordLimit' }),
          }}
        >
          {`The free plan takes a vehicle’s newest ${FREE_RECORD_LIMIT}.`}
        </Banner>
      ) : null}
      {rejectedRows.length > 0 ? (
        <Banner
          icon={TriangleAlert}
          tone="danger"
          title={`${formatGroupedCount(rejectedRows.length, 'row', formatter)} can’t be imported`}
          action={{ label: 'See why', onPress: () => openRows(REJECTED_ROWS_TITLE, rejectedRows) }}
        />
      ) : null}
      {isKnown ? (
        <Banner icon={CircleCheck} tone="success" title="Nothing new">
          These records are already in your logbook.
        </Banner>
      ) : null}
      {draft.unreadFileNames.length > 0 ? (
        <Banner icon={FileX} tone="warning" title="Not read from this ZIP">
          {draft.unreadFileNames.join(', ')}
        </Banner>
      ) : null}
    </>
  );
}

/** Lists what the import adds, a sample of it, and each row that it leaves out. */
export function PreviewDetails({ draft, preview, counts, records }) {
  const { rejectedRows } = preview;
  const latestRecords = records.slice(-SAMPLE_RECORD_COUNT).reverse();
  return (
    <>
      {countItems(counts) > 0 ? (
        <Section title="Will be added">
          <ItemCounts counts={counts} />
        </Section>
      ) : null}
      <RowProblems title={REJECTED_ROWS_TITLE} rows={rejectedRows} draft={draft} />
      <RowProblems title="Duplicates" rows={preview.plan.duplicateRows} draft={draft}>
        <SwitchRow
          title="Import duplicates too"
          value={preview.includesDuplicates}
          hasDivider
          onChange={preview.setIncludesDuplicates}
        />
      </RowProblems>
      {latestRecords.length > 0 ? (
        <Section title="Latest in the file">
          <Card isList>
            {latestRecords.map((record, index) => (
              <RecordRow key={index} record={record} showsYear hasDivider={index > 0} />
            ))}
          </Card>
        </Section>
      ) : null}
    </>
  );
}
