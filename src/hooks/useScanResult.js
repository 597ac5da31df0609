import { useEffect, useEffectEvent } from 'react';

/** Calls `applyScan(scan)` once for each result that the Scan screen hands back to an editor. */
export function useScanResult(scan, applyScan) {
  const onScan = useEffectEvent(applyScan);
  useEffect(() => {
    if (scan) onScan(scan);
  }, [scan]);
}
