import History from 'lucide-react-native/icons/history';

import { joinDetails } from '../../../domain/formatting/records';
import { getRecordTitle } from '../../../domain/records';
import { listLatestCharges, listRepeatedExpenses } from '../../../domain/recordShortcuts';
import { Chip, ChipRow } from '../../components/Chip';
import { getRecordIcon } from '../../components/record/recordIcons';
import { useFormatter } from '../../context/AccountContext';
import { formatAmountInput } from '../../formatting/inputs';
import { useRecentRecords } from '../../hooks/useRecentRecords';
import { getLastPriceChanges } from './figureChanges';

/** Offers each charger with its last price, since charging at home has a tariff and no receipt. */
export function ChargerChips({ editor: { form, vehicle, formValues, setValues } }) {
  const formatter = useFormatter();
  const charges = listLatestCharges(useRecentRecords(vehicle.id, 'fuel'), formValues.currency);
  if (charges.length === 0) return null;

  function selectCharger(charge) {
    setValues({ ...getLastPriceChanges(formValues, charge, formatter), vendor: charge.vendor });
    if (formValues.quantity === '') form.setFocus('quantity');
  }

  return (
    <ChipRow>
      {charges.map((charge) => (
        <Chip
          key={charge.id}
          icon={History}
          label={joinDetails(formatter.formatUnitPrice(charge), charge.vendor || 'Last price')}
          onPress={() => selectCharger(charge)}
        />
      ))}
    </ChipRow>
  );
}

export function RepeatedExpenseChips({ editor: { vehicle, setValues } }) {
  const formatter = useFormatter();
  const expenses = listRepeatedExpenses(useRecentRecords(vehicle.id, 'expense'));
  if (expenses.length === 0) return null;

  function copyExpense({ amountMinor, currency, category, title, vendor }) {
    const amount = formatAmountInput(amountMinor, currency, formatter);
    setValues({ amount, currency, category, title, vendor });
  }

  return (
    <ChipRow>
      {expenses.map((expense) => (
        <Chip
          key={expense.id}
          icon={getRecordIcon(expense)}
          label={joinDetails(
            formatter.formatMoney(expense.amountMinor, expense.currency),
            expense.vendor || getRecordTitle(expense),
          )}
          onPress={() => copyExpense(expense)}
        />
      ))}
    </ChipRow>
  );
}
