import ChevronDown from 'lucide-react-native/icons/chevron-down';
import FileUp from 'lucide-react-native/icons/file-up';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState } from 'react';

import { joinDetails } from '../../../domain/formatting/records';
import { isMappingComplete, MAPPING_FIELD_LABELS } from '../../../domain/import/columnMapping';
import { describeImportError } from '../../../domain/import/problems';
import { AppText } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Footer } from '../../components/Footer';
import { ListRow } from '../../components/ListRow';
import { OptionSheet, toOptions } from '../../components/OptionSheet';
import { Screen } from '../../components/Screen';
import { ScrollBody } from '../../components/ScrollBody';
import { colors } from '../../constants/theme';

const UNMAPPED_LABEL = 'Don’t import';
const FIELD_OPTIONS = [{ value: null, label: UNMAPPED_LABEL }, ...toOptions(MAPPING_FIELD_LABELS)];

const SAMPLE_ROW_COUNT = 200;
const EXAMPLE_COUNT = 2;
const MAX_EXAMPLE_LENGTH = 30;
const MAX_COLUMN_COUNT = 100;

/** Lists the columns that have a label or a value, each with a few of its values. */
function listColumns({ labels, rows }) {
  const sampleRows = rows.slice(0, SAMPLE_ROW_COUNT);
  return labels
    .map((label, index) => {
      const values = sampleRows.map(({ cells }) => cells[index]?.slice(0, MAX_EXAMPLE_LENGTH));
      const examples = [...new Set(values.filter(Boolean))].slice(0, EXAMPLE_COUNT);
      return { index, label, examples };
    })
    .filter(({ label, examples }) => label || examples.length > 0)
    .slice(0, MAX_COLUMN_COUNT)
    .map((column) => ({ ...column, label: column.label || `Column ${column.index + 1}` }));
}

export function MappingStep({ file, initialMapping, onChooseFile, onConfirm }) {
  const [mapping, setMapping] = useState(initialMapping);
  const [openColumn, setOpenColumn] = useState(null);
  const isComplete = isMappingComplete(mapping);

  const findField = ({ index }) =>
    Object.keys(mapping).find((field) => mapping[field] === index) ?? null;

  function assignField(field) {
    const previousField = findField(openColumn);
    setMapping({
      ...mapping,
      ...(previousField && { [previousField]: -1 }),
      ...(field && { [field]: openColumn.index }),
    });
  }

  return (
    <Screen
      title="Match the columns"
      subtitle={file.name}
      actions={[{ icon: FileUp, label: 'Choose another file', onPress: onChooseFile }]}
    >
      <ScrollBody>
        {isComplete ? (
          <AppText variant="secondary" color={colors.textSecondaryOnGrey}>
            Tap a column to change how it is read.
          </AppText>
        ) : (
          <Banner icon={TriangleAlert} tone="warning" title="Tap a column to say what it holds">
            {describeImportError({ code: 'missingColumns' })}
          </Banner>
        )}
        <Card isList>
          {listColumns(file.spreadsheet.table).map((column, position) => {
            const fieldLabel = MAPPING_FIELD_LABELS[findField(column)];
            return (
              <ListRow
                key={column.index}
                title={column.label}
                subtitle={joinDetails(...column.examples)}
                trailing={
                  <>
                    <Badge
                      label={fieldLabel ?? UNMAPPED_LABEL}
                      tone={fieldLabel ? 'info' : 'neutral'}
                    />
                    <ChevronDown color={colors.textSecondary} size={18} />
                  </>
                }
                hasDivider={position > 0}
                onPress={() => setOpenColumn(column)}
              />
            );
          })}
        </Card>
      </ScrollBody>
      <Footer>
        <Button label="Continue" disabled={!isComplete} onPress={() => onConfirm(mapping)} />
      </Footer>
      <OptionSheet
        isOpen={openColumn !== null}
        title={`What is in “${openColumn?.label}”?`}
        options={FIELD_OPTIONS}
        value={openColumn && findField(openColumn)}
        onSelect={assignField}
        onClose={() => setOpenColumn(null)}
      />
    </Screen>
  );
}
