import { Screen } from '../../components/Screen';

export function AllowanceScreen() {
  return <Screen title="Allowance" leading="menu" />;
}
