import { Screen } from '../../components/Screen';

export function StatisticsScreen() {
  return <Screen title="Statistics" leading="menu" />;
}
