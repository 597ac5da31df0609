export function AssistantConsentSetting() {
  return null;
}
