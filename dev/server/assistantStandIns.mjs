export function createAssistantStandIns() {
  return {};
}
