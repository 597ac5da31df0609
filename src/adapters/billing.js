export function createBillingAdapter() {
  return {};
}
