import ChartColumn from 'lucide-react-native/icons/chart-column';

import { PremiumLock } from '../../components/PremiumLock';

const BENEFITS = [
  'Cost per month, by category and by vehicle',
  'What each kilometre or mile really costs',
  'Consumption and fuel price over time',
  'Business against personal distance',
];

export function StatisticsLock() {
  return (
    <PremiumLock
      icon={ChartColumn}
      title="See where the money goes"
      message="Statistics turn your records into charts, for any period."
      benefits={BENEFITS}
    />
  );
}
