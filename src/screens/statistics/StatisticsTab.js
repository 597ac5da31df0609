import { useIsPremium } from '../../context/AccountContext';
import { StatisticsLock } from './StatisticsLock';
import { StatisticsView } from './StatisticsView';

export function StatisticsTab({ vehicle }) {
  return useIsPremium() ? <StatisticsView vehicles={[vehicle]} /> : <StatisticsLock />;
}
