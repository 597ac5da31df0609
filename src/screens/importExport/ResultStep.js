import { useNavigation } from '@react-navigation/native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import FileUp from 'lucide-react-native/icons/file-up';
import Undo2 from 'lucide-react-native/icons/undo-2';

import { Button } from '../../components/Button';
import { Footer } from '../../components/Footer';
import { IconHeading } from '../../components/IconHeading';
import { Screen } from '../../components/Screen';
import { ScrollBody } from '../../components/ScrollBody';
import { useFormatter } from '../../context/AccountContext';
import { describeCounts, ItemCounts } from './ItemCounts';
import { useUndoImport } from './useUndoImport';

export function ResultStep({ receipt, onChooseFile, onUndone }) {
  const navigation = useNavigation();
  const formatter = useFormatter();
  const undo = useUndoImport(receipt, onUndone);
  const vehicleId = receipt.vehicles.length === 1 ? receipt.vehicles[0].vehicleId : null;
  return (
    <Screen title="Import" subtitle={receipt.fileName} leading="close">
      <ScrollBody>
        <IconHeading
          role="alert"
          icon={CircleCheck}
          tone="success"
          title={`${describeCounts(receipt.counts, formatter)} imported`}
          message="Saved on this phone, and synced when online."
        />
        <ItemCounts counts={receipt.counts} />
        <Button
          variant="secondary"
          label="Import another file"
          icon={FileUp}
          onPress={onChooseFile}
        />
        <Button
          variant="text"
          label="Undo this import"
          icon={Undo2}
          isLoading={undo.isRunning}
          onPress={() => undo.run()}
        />
      </ScrollBody>
      <Footer>
        {vehicleId ? (
          <Button
            label="Open the history"
            onPress={() => navigation.popTo('Vehicle', { vehicleId, tab: 'history' })}
          />
        ) : (
          <Button label="Done" onPress={() => navigation.goBack()} />
        )}
      </Footer>
    </Screen>
  );
}
