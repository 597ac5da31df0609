export function DocumentsSection({ runtime, onClose }) {
  return null;
}
