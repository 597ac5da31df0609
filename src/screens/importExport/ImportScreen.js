import FileX from 'lucide-react-native/icons/file-x';
import { useState } from 'react';

import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { ScrollBody } from '../../components/ScrollBody';
import { useAccount, useUser } from '../../context/AccountContext';
import { showToast } from '../../feedback/toast';
import { useAction } from '../../hooks/useAction';
import { createDraft, pickImportFile, readImportFile } from '../../services/import/importDraft';
import { ChooseFileStep } from './ChooseFileStep';
import { describeFailure } from './describeFailure';
import { MappingStep } from './MappingStep';
import { PreviewStep } from './PreviewStep';
import { ProgressStep } from './ProgressStep';
import { ResultStep } from './ResultStep';

function RefusedFileStep({ fileName, error, onChooseFile }) {
  return (
    <Screen title="Import" subtitle={fileName}>
      <ScrollBody>
        <EmptyState
          icon={FileX}
          tone="danger"
          title="This file can’t be imported"
          message={describeFailure(error)}
          action={{ label: 'Choose another file', onPress: onChooseFile }}
        />
      </ScrollBody>
    </Screen>
  );
}

/** Leads from a file, through its columns and a preview, to the result. Takes `{ vehicleId? }`. */
export function ImportScreen({ route }) {
  const account = useAccount();
  const user = useUser();
  const [step, setStep] = useState({ name: 'choose' });

  function showPreview(file, mapping) {
    const nowMs = account.adapters.clock.now();
    const draft = createDraft(file, { mapping, preferences: user, nowMs });
    setStep({ name: 'preview', file, mapping, draft });
  }

  const chooseFile = useAction(
    async () => {
      const pickedFile = await pickImportFile(account);
      if (!pickedFile) return;
      setStep({ name: 'reading', fileName: pickedFile.name });
      const file = await readImportFile(account, pickedFile);
      if (file.spreadsheet) setStep({ name: 'mapping', file, mapping: file.spreadsheet.mapping });
      else showPreview(file);
    },
    { onError: (error) => setStep(({ fileName }) => ({ name: 'refused', fileName, error })) },
  );
  const confirmMapping = useAction((mapping) => showPreview(step.file, mapping), {
    onError: (error) => showToast(describeFailure(error), { isError: true }),
  });
  const onChooseFile = () => chooseFile.run();

  switch (step.name) {
    case 'reading':
      return <ProgressStep title="Import" subtitle={step.fileName} label="Reading the file" />;
    case 'refused':
      return <RefusedFileStep {...step} onChooseFile={onChooseFile} />;
    case 'mapping':
      return (
        <MappingStep
          file={step.file}
          initialMapping={step.mapping}
          onChooseFile={onChooseFile}
          onConfirm={confirmMapping.run}
        />
      );
    case 'preview':
      return (
        <PreviewStep
          draft={step.draft}
          preferredVehicleId={route.params?.vehicleId}
          onChooseFile={onChooseFile}
          onEditColumns={step.mapping && (() => setStep({ ...step, name: 'mapping' }))}
          onImported={(receipt) => setStep({ name: 'result', receipt })}
        />
      );
    case 'result':
      return (
        <ResultStep
          receipt={step.receipt}
          onChooseFile={onChooseFile}
          onUndone={() => setStep({ name: 'choose' })}
        />
      );
    default:
      return <ChooseFileStep onChooseFile={onChooseFile} />;
  }
}
