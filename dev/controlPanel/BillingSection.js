export function BillingSection({ runtime, onClose }) {
  return null;
}
