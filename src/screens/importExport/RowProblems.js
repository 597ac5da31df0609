import { useNavigation } from '@react-navigation/native';

import { formatRecordTitle, joinDetails } from '../../../domain/formatting/records';
import { describeRowProblem } from '../../../domain/import/problems';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { colors } from '../../constants/theme';
import { useFormatter } from '../../context/AccountContext';
import { Section } from './Section';

const VISIBLE_ROW_COUNT = 3;

/** Returns how to describe the rows of `draft` that have a problem, and to open a list of them. */
export function useRowDescriptions(draft) {
  const navigation = useNavigation();
  const formatter = useFormatter();
  const describeRow = ({ entry, record, problem }) => ({
    title: joinDetails(
      draft.hasSeveralSheets && entry.fileName,
      `Row ${entry.rowNumber}`,
      record && formatRecordTitle(record, formatter),
    ),
    subtitle: joinDetails(record && formatter.formatDate(record.date), describeRowProblem(problem)),
  });
  const openRows = (title, rows) =>
    navigation.navigate('ImportRows', { title, rows: rows.map(describeRow) });
  return { describeRow, openRows };
}

/** Lists the first of the `rows` that have a problem, then `children`, with a link to them all. */
export function RowProblems({ draft, title, rows, children }) {
  const formatter = useFormatter();
  const { describeRow, openRows } = useRowDescriptions(draft);
  if (rows.length === 0) return null;
  return (
    <Section title={title} value={formatter.formatNumber(rows.length)}>
      <Card isList>
        {rows.slice(0, VISIBLE_ROW_COUNT).map((row, index) => (
          <ListRow key={index} {...describeRow(row)} hasDivider={index > 0} />
        ))}
        {rows.length > VISIBLE_ROW_COUNT ? (
          <ListRow
            title={`Show all ${formatter.formatNumber(rows.length)}`}
            titleColor={colors.primaryDark}
            hasDivider
            onPress={() => openRows(title, rows)}
          />
        ) : null}
        {children}
      </Card>
    </Section>
  );
}
