import { CURRENCY_NAMES } from '../../constants/currencies';
import { useUser } from '../../context/AccountContext';
import { OptionSheet } from '../OptionSheet';

/** An OptionSheet of currencies, with the selected one and the user's own first. */
export function CurrencySheet(props) {
  const user = useUser();
  const codes = new Set([props.value, user.currency, ...Object.keys(CURRENCY_NAMES)]);
  const options = [...codes].map((code) => ({
    value: code,
    label: CURRENCY_NAMES[code] ? `${code} · ${CURRENCY_NAMES[code]}` : code,
  }));
  return <OptionSheet title="Currency" options={options} {...props} />;
}
