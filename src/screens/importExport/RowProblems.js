import { useNavigation } from '@react-navigation/native';

import { describeRowProblem } from '../../../domain/import/problems';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { SectionHeader } from '../../components/SectionHeader';
import { colors } from '../../constants/theme';
import { useFormatter } from '../../context/AccountContext';
import { formatRecordTitle, joinDetails } from '../../formatting/records';

const VISIBLE_ROW_COUNT = 3;

/** Lists the first of the `rows` that have a problem, then `children`, with a link to them all. */
export function RowProblems({ title, rows, showsFileNames, children }) {
  const navigation = useNavigation();
  const formatter = useFormatter();
  if (rows.length === 0) return null;

  const describeRow = ({ entry, record, problem }) => ({
    title: joinDetails(
      showsFileNames && entry.fileName,
      `Row ${entry.rowNumber}`,
      record && formatRecordTitle(record, formatter),
    ),
    subtitle: joinDetails(record && formatter.formatDate(record.date), describeRowProblem(problem)),
  });

  return (
    <>
      <SectionHeader title={title} value={formatter.formatNumber(rows.length)} />
      <Card isList>
        {rows.slice(0, VISIBLE_ROW_COUNT).map((row, index) => (
          <ListRow key={index} {...describeRow(row)} hasDivider={index > 0} />
        ))}
        {rows.length > VISIBLE_ROW_COUNT ? (
          <ListRow
            title={`Show all ${formatter.formatNumber(rows.length)}`}
            titleColor={colors.primaryDark}
            hasDivider
            onPress={() =>
              navigation.navigate('ImportRows', { title, rows: rows.map(describeRow) })
            }
          />
        ) : null}
        {children}
      </Card>
    </>
  );
}
