import Box from 'lucide-react-native/icons/box';
import Calculator from 'lucide-react-native/icons/calculator';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import InfinityIcon from 'lucide-react-native/icons/infinity';
import MessageCircle from 'lucide-react-native/icons/message-circle';

import { FeatureList } from '../../components/FeatureList';

const BENEFITS = [
  {
    icon: InfinityIcon,
    tone: 'primary',
    title: 'No limits',
    subtitle: 'Every vehicle and every record',
  },
  {
    icon: ChartColumn,
    tone: 'fuel',
    title: 'Statistics',
    subtitle: 'See where the money goes',
  },
  {
    icon: Calculator,
    tone: 'success',
    title: 'Mileage allowance',
    subtitle: 'French tax reports in PDF and CSV',
  },
  { icon: Box, tone: 'maintenance', title: 'Parts in 3D', subtitle: 'See what is wearing out' },
  {
    icon: MessageCircle,
    tone: 'expense',
    title: 'Assistant',
    subtitle: 'Answers from your own logbook',
  },
];

export function BenefitList() {
  return <FeatureList items={BENEFITS} />;
}
