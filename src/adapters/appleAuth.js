export function createAppleAuthAdapter() {
  return {};
}
