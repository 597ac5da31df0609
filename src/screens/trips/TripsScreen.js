import { Screen } from '../../components/Screen';

export function TripsScreen() {
  return <Screen title="Trips" leading="menu" />;
}
