import { Picker } from '@react-native-picker/picker';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import { colors } from '../../constants/theme';
import { AppText } from '../AppText';
import { Dialog } from '../Dialog';
import { Field, getFrameStyle } from './Field';
import { PressableField } from './PressableField';

function SystemPicker({ label, options, value, onChange, style }) {
  return (
    <Picker
      // The native pickers do not read `aria-label`.
      accessibilityLabel={label}
      mode="dropdown"
      selectedValue={value}
      onValueChange={(selection) => onChange(selection)}
      style={style}
    >
      {options.map((option) => (
        <Picker.Item key={option.value} {...option} />
      ))}
    </Picker>
  );
}

const getLabel = (options, value) => options.find((option) => option.value === value).label;

/** iOS draws the picker as a wheel, which is too tall for a form and so opens in a dialog. */
function WheelField({ options, value, onChange, ...fieldProps }) {
  const [selection, setSelection] = useState(null);
  const { label } = fieldProps;

  function confirmSelection() {
    onChange(selection);
    setSelection(null);
  }

  return (
    <>
      <PressableField
        {...fieldProps}
        text={getLabel(options, value)}
        onPress={() => setSelection(value)}
      />
      {selection === null ? null : (
        <Dialog
          title={label}
          confirmLabel="Done"
          onConfirm={confirmSelection}
          onCancel={() => setSelection(null)}
        >
          <SystemPicker label={label} options={options} value={selection} onChange={setSelection} />
        </Dialog>
      )}
    </>
  );
}

/** The picker lies invisibly over the field, which gives it the look of the other fields. */
function DropdownField({ options, value, onChange, ...fieldProps }) {
  return (
    <Field {...fieldProps}>
      <View style={getFrameStyle(fieldProps)}>
        <AppText aria-hidden numberOfLines={1} style={styles.text}>
          {getLabel(options, value)}
        </AppText>
        <ChevronDown color={colors.textSecondary} size={18} />
        <SystemPicker
          label={fieldProps.label}
          options={options}
          value={value}
          onChange={onChange}
          style={styles.overlay}
        />
      </View>
    </Field>
  );
}

/** A field that chooses one of a few `options` with the system's picker. */
export const PickerField = Platform.OS === 'ios' ? WheelField : DropdownField;

const styles = StyleSheet.create({
  text: { flex: 1 },
  overlay: { position: 'absolute', top: 0, left: 0, width: '100%', height: '100%', opacity: 0.011 },
});
