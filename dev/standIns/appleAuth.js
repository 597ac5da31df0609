export function createAppleAuthStandIn() {
  return {};
}
