export function AutoTripsSetting() {
  return null;
}
