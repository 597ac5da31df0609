import { useEffect, useRef, useState } from 'react';

import { useAccount } from '../../context/AccountContext';
import { useAction } from '../../hooks/useAction';
import { createArchive, shareArchive } from '../../services/export/exportArchive';

/** Builds the ZIP, and opens the share sheet unless the user first has to learn of missing files. */
export function useExport(getContent) {
  const account = useAccount();
  const [progress, setProgress] = useState(null);
  const [archive, setArchive] = useState(null);
  const abortControllerRef = useRef(null);
  useEffect(() => () => abortControllerRef.current?.abort(), []);

  const start = useAction(async () => {
    abortControllerRef.current = new AbortController();
    const { signal } = abortControllerRef.current;
    setProgress(0);
    const newArchive = await createArchive(account, getContent(), {
      signal,
      onProgress: setProgress,
    }).finally(() => setProgress(null));
    setArchive(newArchive);
    if (newArchive?.missingDocuments.length === 0) await shareArchive(account, newArchive);
  });
  return {
    progress,
    archive,
    start: () => start.run(),
    cancel: () => abortControllerRef.current.abort(),
  };
}
