import Calculator from 'lucide-react-native/icons/calculator';
import { useState } from 'react';

import { PremiumLock } from '../../components/PremiumLock';
import { QueryState } from '../../components/QueryState';
import { Screen } from '../../components/Screen';
import { TabBar } from '../../components/TabBar';
import { useIsPremium } from '../../context/AccountContext';
import { useAllowanceYear } from '../../hooks/useAllowance';
import { AllowanceYear } from './AllowanceYear';

const BENEFITS = [
  'The French tax scale for cars, motorcycles and mopeds, with the electric bonus',
  'A PDF for the tax office or your employer, listing every trip',
  'A CSV file for your accountant',
];

function Allowance() {
  const [selectedYear, setSelectedYear] = useState(null);
  const query = useAllowanceYear(selectedYear);
  return (
    <QueryState query={query}>
      {({ years, ...yearData }) => (
        <>
          <TabBar
            tabs={years.map((year) => ({ key: year, label: String(year) }))}
            selectedKey={yearData.year}
            onSelect={setSelectedYear}
          />
          <AllowanceYear {...yearData} />
        </>
      )}
    </QueryState>
  );
}

export function AllowanceScreen() {
  const isPremium = useIsPremium();
  return (
    <Screen title="Mileage allowance" subtitle="French tax scale" leading="menu">
      {isPremium ? (
        <Allowance />
      ) : (
        <PremiumLock
          icon={Calculator}
          title="Claim your business mileage"
          message="Turn a year of business trips into the amount to declare."
          benefits={BENEFITS}
        />
      )}
    </Screen>
  );
}
