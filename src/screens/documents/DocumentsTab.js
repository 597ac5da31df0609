export function DocumentsTab({ vehicle }) {
  return null;
}
