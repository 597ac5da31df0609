import { StyleSheet, View } from 'react-native';

import { RECORD_LIMITS } from '../../../domain/records';
import { foldText } from '../../../domain/text';
import { Chip, ChipRow } from '../../components/Chip';
import { DateField } from '../../components/form/DateField';
import { FormTextField } from '../../components/form/FormTextField';
import { spacing } from '../../constants/theme';
import { useFormatter, useToday } from '../../context/AccountContext';
import { useLocalQuery } from '../../hooks/useLocalQuery';
import { listVendorSuggestions } from '../../services/records';

const MAX_SUGGESTION_COUNT = 6;

/** The distance from the last known odometer reveals a wrong digit as it is typed. */
function describeLastKnownOdometer({ vehicle, record }, { formatDistance }) {
  const distanceKm = (record.odometer ?? 0) - vehicle.odometer;
  const lastKnown = formatDistance(vehicle.odometer);
  return distanceKm >= 1
    ? `${formatDistance(distanceKm)} more than the last known ${lastKnown}`
    : `Last known: ${lastKnown}`;
}

/** The last known odometer is a hint and never a value, so that an estimate cannot become a reading. */
export function OdometerField({ editor, hint, ...props }) {
  const formatter = useFormatter();
  return (
    <FormTextField
      form={editor.form}
      name="odometer"
      label="Odometer"
      unit={formatter.distanceSymbol}
      inputMode="numeric"
      confidence={editor.confidences.odometer}
      hint={hint ?? describeLastKnownOdometer(editor, formatter)}
      {...props}
    />
  );
}

export function AmountField({ editor, ...props }) {
  const formatter = useFormatter();
  return (
    <FormTextField
      form={editor.form}
      name="amount"
      label={editor.formValues.isRefund ? 'Refunded' : 'Amount'}
      unit={formatter.getCurrencySymbol(editor.formValues.currency)}
      inputMode="decimal"
      confidence={editor.confidences.amountMinor}
      {...props}
    />
  );
}

export function TitleField({ editor, ...props }) {
  return (
    <FormTextField
      form={editor.form}
      name="title"
      maxLength={RECORD_LIMITS.maxTitleLength}
      {...props}
    />
  );
}

export function RecordDateField({ editor, style }) {
  return (
    <DateField
      label="Date"
      value={editor.formValues.date}
      minDate={RECORD_LIMITS.minDate}
      maxDate={useToday()}
      confidence={editor.confidences.date}
      onChange={(date) => editor.setValues({ date })}
      style={style}
    />
  );
}

/** Suggests the vendors of the vehicle's earlier records of the same kind. */
export function VendorField({ editor, label }) {
  const { kind, vendor } = editor.formValues;
  const vehicleId = editor.vehicle.id;
  const { data: vendors = [] } = useLocalQuery(['vendors', vehicleId, kind], (account) =>
    listVendorSuggestions(account, vehicleId, kind),
  );
  const suggestions = vendors
    .filter((name) => name !== vendor && foldText(name).includes(foldText(vendor.trim())))
    .slice(0, MAX_SUGGESTION_COUNT);
  return (
    <View style={styles.vendor}>
      <FormTextField
        form={editor.form}
        name="vendor"
        label={label}
        placeholder="Optional"
        autoCapitalize="words"
        maxLength={RECORD_LIMITS.maxVendorLength}
        confidence={editor.confidences.vendor}
      />
      {suggestions.length > 0 ? (
        <ChipRow>
          {suggestions.map((name) => (
            <Chip key={name} label={name} onPress={() => editor.setValues({ vendor: name })} />
          ))}
        </ChipRow>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  vendor: { gap: spacing.xs },
});
