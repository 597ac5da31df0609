import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { FormTextField } from '../../components/form/FormTextField';
import { spacing } from '../../constants/theme';
import { useFormatter } from '../../context/AccountContext';
import { AmountField } from './commonFields';
import { getFigureChanges } from './figureChanges';

const MIN_CHARACTER_COUNT = 6;
const CHARACTER_WIDTH = 8.6;
const FRAME_WIDTH = 28;

/** Sizes a field to its `text`, so that a long figure moves a field to the next line unclipped. */
function getFieldStyle(text, fontScale) {
  const textWidth = Math.max(text.length, MIN_CHARACTER_COUNT) * CHARACTER_WIDTH * fontScale;
  return { flexGrow: 1, flexShrink: 1, flexBasis: textWidth + FRAME_WIDTH, minWidth: 0 };
}

/** A fill's total, quantity and price, of which any two give the third. */
export function FigureFields({ editor }) {
  const { form, formValues, setValues, confidences } = editor;
  const formatter = useFormatter();
  const { fontScale } = useWindowDimensions();
  const quantitySymbol = formatter.getQuantitySymbol(formValues.energyType);
  const bindFigure = (name, unit = '') => ({
    form,
    name,
    unit,
    inputMode: 'decimal',
    selectTextOnFocus: true,
    isDerived: name === formValues.entryOrder.at(-1),
    style: getFieldStyle(formValues[name] + unit, fontScale),
    onChangeText: () => setValues(getFigureChanges(form.getValues(), name, formatter)),
  });
  return (
    <View style={styles.figures}>
      <AmountField
        editor={editor}
        {...bindFigure('amount', formatter.getCurrencySymbol(formValues.currency))}
        label="Total"
        nextName="quantity"
      />
      <FormTextField
        {...bindFigure('quantity', quantitySymbol)}
        label="Quantity"
        confidence={confidences.quantity}
      />
      <FormTextField
        {...bindFigure('unitPrice')}
        label={`Price/${quantitySymbol}`}
        aria-label="Price"
      />
    </View>
  );
}

const styles = StyleSheet.create({
  figures: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm + 2 },
});
