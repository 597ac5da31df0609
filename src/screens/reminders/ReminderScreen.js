import Check from 'lucide-react-native/icons/check';
import Pencil from 'lucide-react-native/icons/pencil';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';

import { canDeleteEntity } from '../../../domain/roles';
import { getVehicleName } from '../../../domain/vehicles';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Footer } from '../../components/Footer';
import { ListRow } from '../../components/ListRow';
import { MissingScreen } from '../../components/MissingScreen';
import { QueryState } from '../../components/QueryState';
import { Screen } from '../../components/Screen';
import { ScrollBody } from '../../components/ScrollBody';
import { colors } from '../../constants/theme';
import { useAccount, useVehicle } from '../../context/AccountContext';
import { useAddRecord } from '../../hooks/useAddRecord';
import { useReminders } from '../../hooks/useReminders';
import { canAddRecord } from '../../services/access';
import { createCompletionDraft } from '../../services/reminders/reminders';
import { CompletionList } from './CompletionList';
import { RecordLimitSheet } from './RecordLimitSheet';
import { ReminderSummary } from './ReminderSummary';
import { useReminderActions } from './useReminderActions';

function ReminderDetails({ navigation, vehicle, reminder }) {
  const { userId } = useAccount();
  const addRecord = useAddRecord();
  const { onCompleteWithoutRecord, onDelete } = useReminderActions(vehicle, reminder);
  const [isLimitShown, setIsLimitShown] = useState(false);
  const { id: vehicleId, role, access } = vehicle;
  const canComplete = access.canWrite && !reminder.isDone;
  const canDelete = canDeleteEntity({ role, userId, authorId: reminder.authorId });

  function markDone() {
    const draft = createCompletionDraft(reminder);
    if (canAddRecord(vehicle, draft.kind)) addRecord(vehicle, draft);
    else setIsLimitShown(true);
  }

  const editAction = access.canWrite && {
    icon: Pencil,
    label: 'Edit reminder',
    onPress: () => navigation.navigate('ReminderEditor', { vehicleId, original: reminder }),
  };

  return (
    <Screen title="Reminder" subtitle={getVehicleName(vehicle)} actions={[editAction]}>
      <ScrollBody>
        <ReminderSummary reminder={reminder} vehicle={vehicle} />
        <CompletionList completions={reminder.completions} />
        {canComplete || canDelete ? (
          <Card isList>
            {canComplete ? (
              <ListRow
                icon={SkipForward}
                title="Mark done without a record"
                trailing={null}
                onPress={onCompleteWithoutRecord}
              />
            ) : null}
            {canDelete ? (
              <ListRow
                icon={Trash}
                title="Delete"
                titleColor={colors.primaryDark}
                trailing={null}
                hasDivider={canComplete}
                onPress={onDelete}
              />
            ) : null}
          </Card>
        ) : null}
      </ScrollBody>
      {canComplete ? (
        <Footer>
          <Button icon={Check} label="Mark done" onPress={markDone} />
        </Footer>
      ) : null}
      <RecordLimitSheet
        isOpen={isLimitShown}
        isOwner={role === 'owner'}
        onClose={() => setIsLimitShown(false)}
        onUpgrade={() => navigation.navigate('Paywall', { reason: 'recordLimit' })}
        onCompleteWithoutRecord={onCompleteWithoutRecord}
      />
    </Screen>
  );
}

function ReminderLoader({ navigation, vehicle, reminderId }) {
  const query = useReminders(vehicle);
  if (query.data === undefined) {
    return (
      <Screen title="Reminder" subtitle={getVehicleName(vehicle)}>
        <QueryState query={query} />
      </Screen>
    );
  }
  const reminder = query.data.find(({ id }) => id === reminderId);
  if (!reminder) return <MissingScreen subject="reminder" />;
  return <ReminderDetails navigation={navigation} vehicle={vehicle} reminder={reminder} />;
}

/** Params: `vehicleId` and `reminderId`. */
export function ReminderScreen({ navigation, route }) {
  const { vehicleId, reminderId } = route.params;
  const vehicle = useVehicle(vehicleId);
  if (!vehicle) return <MissingScreen subject="reminder" />;
  // A notification can change the params of an open screen.
  return (
    <ReminderLoader
      key={reminderId}
      navigation={navigation}
      vehicle={vehicle}
      reminderId={reminderId}
    />
  );
}
