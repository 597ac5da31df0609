export function ScanSummary({ scan }) {
  return null;
}
