import Columns3 from 'lucide-react-native/icons/columns-3';
import FileUp from 'lucide-react-native/icons/file-up';
import { useMemo, useState } from 'react';

import { countPlannedItems } from '../../../domain/import/planImport';
import { summarizeRows } from '../../../domain/import/summarizeRows';
import { getQuantityUnit } from '../../../domain/units';
import { FormScreen } from '../../components/form/FormScreen';
import { QueryState } from '../../components/QueryState';
import { Screen } from '../../components/Screen';
import { colors } from '../../constants/theme';
import { useAccount, useFormatter } from '../../context/AccountContext';
import { showToast } from '../../feedback/toast';
import { useAction } from '../../hooks/useAction';
import { commitImport } from '../../services/import/commitImport';
import { describeFailure } from './describeFailure';
import { FileSummary } from './FileSummary';
import { ImportQuestions } from './ImportQuestions';
import { countItems, describeCounts } from './ItemCounts';
import { PreviewDetails, PreviewNotices } from './PreviewDetails';
import { ProgressStep } from './ProgressStep';
import { useExistingData, useImportPreview } from './useImportPreview';
import { findTargetErrors, VehicleTargets } from './VehicleTargets';

const isLiquidFill = ({ energyType }) => energyType && getQuantityUnit(energyType, 'l') === 'l';

function showImportFailure(error) {
  showToast(`Nothing was imported. ${describeFailure(error)}`, { isError: true });
}

export function PreviewStep({
  draft,
  preferredVehicleId,
  onChooseFile,
  onEditColumns,
  onImported,
}) {
  const account = useAccount();
  const formatter = useFormatter();
  const [progress, setProgress] = useState(null);
  const [showsErrors, setShowsErrors] = useState(false);
  const [newVehicleValues, setNewVehicleValues] = useState(
    () => new Map(draft.sourceVehicles.map(({ key, values }) => [key, values])),
  );
  const existingData = useExistingData({ enabled: progress === null });
  const preview = useImportPreview(draft, existingData.data, preferredVehicleId);
  const { plan, rows, targets } = preview;
  const summary = useMemo(() => summarizeRows(rows), [rows]);
  const counts = useMemo(() => plan && countPlannedItems(plan), [plan]);

  async function importPlan() {
    const [firstError] = plan.vehiclePlans.flatMap(({ sourceVehicle: { key } }) =>
      Object.values(findTargetErrors(targets.get(key), newVehicleValues.get(key))),
    );
    if (firstError) {
      setShowsErrors(true);
      showToast(firstError, { isError: true });
      return;
    }
    setProgress(0);
    try {
      const options = { newVehicleValues, onProgress: setProgress };
      onImported(await commitImport(account, draft, plan, options));
      account.adapters.haptics.signalSuccess();
    } finally {
      setProgress(null);
    }
  }
  const submit = useAction(importPlan, { onError: showImportFailure });

  const header = { title: 'Import', subtitle: draft.fileName, leading: 'back' };
  if (progress !== null) {
    return <ProgressStep {...header} label="Adding to your logbook" progress={progress} />;
  }
  if (!plan) {
    return (
      <Screen {...header}>
        <QueryState query={existingData} />
      </Screen>
    );
  }

  const hasAdditions = countItems(counts) > 0;
  const questions = draft.questions.filter(
    ({ name }) => name !== 'volumeUnit' || summary.records.some(isLiquidFill),
  );
  return (
    <FormScreen
      {...header}
      backgroundColor={colors.screen}
      actions={[
        onEditColumns && { icon: Columns3, label: 'Match the columns', onPress: onEditColumns },
        hasAdditions && { icon: FileUp, label: 'Choose another file', onPress: onChooseFile },
      ]}
      submit={hasAdditions ? submit : { run: onChooseFile }}
      submitLabel={
        hasAdditions ? `Import ${describeCounts(counts, formatter)}` : 'Choose another file'
      }
    >
      <FileSummary format={draft.source.format} {...summary} />
      <PreviewNotices draft={draft} preview={preview} counts={counts} />
      <ImportQuestions
        questions={questions}
        answers={preview.answers}
        onAnswer={preview.setAnswer}
      />
      <VehicleTargets
        sourceVehicles={draft.sourceVehicles}
        preview={preview}
        valuesByKey={newVehicleValues}
        showsErrors={showsErrors}
        onChangeValues={setNewVehicleValues}
      />
      <PreviewDetails draft={draft} preview={preview} counts={counts} records={summary.records} />
    </FormScreen>
  );
}
