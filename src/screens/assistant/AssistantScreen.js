import { Screen } from '../../components/Screen';

export function AssistantScreen() {
  return <Screen title="Assistant" leading="menu" />;
}
