import Coins from 'lucide-react-native/icons/coins';
import Fuel from 'lucide-react-native/icons/fuel';
import Pencil from 'lucide-react-native/icons/pencil';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useState } from 'react';

import { ENERGY_TYPE_LABELS, RECORD_LIMITS } from '../../../domain/records';
import { Chip, ChipGroup } from '../../components/Chip';
import { CurrencySheet } from '../../components/form/CurrencySheet';
import { FormTextField } from '../../components/form/FormTextField';
import { PressableField } from '../../components/form/PressableField';
import { OptionSheet, toOptions } from '../../components/OptionSheet';
import { AttachChip } from '../documents/AttachChip';
import { AttachmentList } from '../documents/AttachmentList';

/** The fields that most records do without, each behind a chip. */
export function OptionalFields({ editor: { form, formValues, setValues, original, confidences } }) {
  const { kind, currency, energyType, isRefund, files } = formValues;
  const [hasNotes, setHasNotes] = useState(formValues.notes !== '');
  const [openSheet, setOpenSheet] = useState(null);
  const closeSheet = () => setOpenSheet(null);
  const isCurrencyScanned = confidences.currency !== undefined;
  const canRefund = kind === 'expense' || kind === 'maintenance' || isRefund;

  return (
    <>
      {isCurrencyScanned ? (
        <PressableField
          label="Currency"
          text={currency}
          confidence={confidences.currency}
          onPress={() => setOpenSheet('currency')}
        />
      ) : null}
      {hasNotes ? (
        <FormTextField
          form={form}
          name="notes"
          label="Note"
          multiline
          autoFocus={formValues.notes === ''}
          maxLength={RECORD_LIMITS.maxNotesLength}
        />
      ) : null}
      <AttachmentList
        recordId={original?.id}
        files={files}
        isEditable
        onRemoveFile={(file) => setValues({ files: files.filter(({ id }) => id !== file.id) })}
      />
      <ChipGroup>
        <AttachChip onPick={(file) => setValues({ files: [...form.getValues('files'), file] })} />
        {hasNotes ? null : <Chip icon={Pencil} label="Note" onPress={() => setHasNotes(true)} />}
        {kind === 'odometer' || isCurrencyScanned ? null : (
          <Chip
            icon={Coins}
            label={currency}
            aria-label={`Currency: ${currency}`}
            onPress={() => setOpenSheet('currency')}
          />
        )}
        {kind === 'fuel' ? (
          <Chip icon={Fuel} label="Other fuel" onPress={() => setOpenSheet('energyType')} />
        ) : null}
        {canRefund ? (
          <Chip
            icon={Undo2}
            label="Refund"
            isSelected={isRefund}
            onPress={() => setValues({ isRefund: !isRefund })}
          />
        ) : null}
      </ChipGroup>
      <CurrencySheet
        isOpen={openSheet === 'currency'}
        value={currency}
        onSelect={(value) => setValues({ currency: value })}
        onClose={closeSheet}
      />
      <OptionSheet
        isOpen={openSheet === 'energyType'}
        title="Fuel"
        options={toOptions(ENERGY_TYPE_LABELS)}
        value={energyType}
        onSelect={(value) => setValues({ energyType: value })}
        onClose={closeSheet}
      />
    </>
  );
}
