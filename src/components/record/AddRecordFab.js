import { useState } from 'react';

import { RECORD_KIND_LABELS, RECORD_KINDS } from '../../../domain/records';
import { useAddRecord } from '../../hooks/useAddRecord';
import { ActionSheet } from '../ActionSheet';
import { Fab } from '../Fab';
import { IconTile } from '../IconTile';
import { RECORD_KIND_ICONS } from './recordIcons';

const KIND_DESCRIPTIONS = {
  fuel: 'A fill-up or a charge',
  maintenance: 'A service, a repair or new parts',
  expense: 'Insurance, tolls, parking and more',
  odometer: 'What the odometer shows',
};

export function AddRecordFab({ vehicle }) {
  const addRecord = useAddRecord();
  const [isOpen, setIsOpen] = useState(false);
  if (!vehicle.access.canWrite) return null;

  const actions = RECORD_KINDS.map((kind) => ({
    label: RECORD_KIND_LABELS[kind],
    subtitle: KIND_DESCRIPTIONS[kind],
    leading: <IconTile icon={RECORD_KIND_ICONS[kind]} tone={kind} />,
    onPress: () => addRecord(vehicle, { kind }),
  }));
  return (
    <>
      <Fab label="Add record" onPress={() => setIsOpen(true)} />
      <ActionSheet isOpen={isOpen} title="Add" actions={actions} onClose={() => setIsOpen(false)} />
    </>
  );
}
