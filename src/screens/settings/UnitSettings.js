import Coins from 'lucide-react-native/icons/coins';
import Fuel from 'lucide-react-native/icons/fuel';
import Gauge from 'lucide-react-native/icons/gauge';
import Ruler from 'lucide-react-native/icons/ruler';
import { Fragment, useState } from 'react';

import { CurrencySheet } from '../../components/form/CurrencySheet';
import { ListRow } from '../../components/ListRow';
import { OptionSheet, toOptions } from '../../components/OptionSheet';
import { useAccount, useUser } from '../../context/AccountContext';
import { useAction } from '../../hooks/useAction';
import { updateUser } from '../../services/profile';

const UNIT_SETTINGS = [
  { name: 'units', title: 'Distance', icon: Ruler, labels: { km: 'Kilometres', mi: 'Miles' } },
  {
    name: 'volumeUnit',
    title: 'Volume',
    icon: Fuel,
    labels: { l: 'Litres', usGal: 'US gallons', ukGal: 'UK gallons' },
  },
  {
    name: 'economyUnit',
    title: 'Fuel economy',
    icon: Gauge,
    labels: { lPer100Km: 'L/100 km', kmPerL: 'km/L', mpgUs: 'mpg (US)', mpgUk: 'mpg (UK)' },
  },
];

export function UnitSettings() {
  const account = useAccount();
  const user = useUser();
  const [openName, setOpenName] = useState(null);
  const save = useAction((values) => updateUser(account, values));

  const getSheetProps = (name) => ({
    isOpen: openName === name,
    value: user[name],
    onSelect: (value) => save.run({ [name]: value }),
    onClose: () => setOpenName(null),
  });

  return (
    <>
      {UNIT_SETTINGS.map(({ name, title, icon, labels }, index) => (
        <Fragment key={name}>
          <ListRow
            icon={icon}
            title={title}
            value={labels[user[name]]}
            hasDivider={index > 0}
            onPress={() => setOpenName(name)}
          />
          <OptionSheet title={title} options={toOptions(labels)} {...getSheetProps(name)} />
        </Fragment>
      ))}
      <ListRow
        icon={Coins}
        title="Currency"
        subtitle="For new records"
        value={user.currency}
        hasDivider
        onPress={() => setOpenName('currency')}
      />
      <CurrencySheet {...getSheetProps('currency')} />
    </>
  );
}
