import { useState } from 'react';

import { RECORD_KINDS } from '../../../domain/records';
import { getKindLabel } from '../../formatting/energyWording';
import { useAddRecord } from '../../hooks/useAddRecord';
import { useUsualEnergyType } from '../../hooks/useRecentRecords';
import { ActionSheet } from '../ActionSheet';
import { Fab } from '../Fab';
import { IconTile } from '../IconTile';
import { getKindIcon } from './recordIcons';

const KIND_DESCRIPTIONS = {
  fuel: 'A fill-up or a charge',
  maintenance: 'A service, a repair or new parts',
  expense: 'Insurance, tolls, parking and more',
  odometer: 'What the odometer shows',
};

export function AddRecordFab({ vehicle }) {
  const addRecord = useAddRecord();
  const [isOpen, setIsOpen] = useState(false);
  const { data: energyType } = useUsualEnergyType(vehicle);
  if (!vehicle.access.canWrite) return null;

  const actions = RECORD_KINDS.map((kind) => ({
    label: getKindLabel({ kind, energyType }),
    subtitle: KIND_DESCRIPTIONS[kind],
    leading: <IconTile icon={getKindIcon({ kind, energyType })} tone={kind} />,
    onPress: () => addRecord(vehicle, { kind }),
  }));
  return (
    <>
      <Fab label="Add record" onPress={() => setIsOpen(true)} />
      <ActionSheet isOpen={isOpen} title="Add" actions={actions} onClose={() => setIsOpen(false)} />
    </>
  );
}
