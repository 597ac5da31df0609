import CloudOff from 'lucide-react-native/icons/cloud-off';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useState } from 'react';

import { Banner } from '../../components/Banner';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { ScrollBody } from '../../components/ScrollBody';
import { useScan } from '../../hooks/useScan';
import { useIsOnline } from '../../hooks/useSync';
import { ScanProgress } from './ScanProgress';
import { ScanStart } from './ScanStart';
import { SourceSheet } from './SourceSheet';

const TITLES = { registration: 'Scan registration', invoice: 'Scan invoice' };

function OfflineState({ target, onPick }) {
  const [isPicking, setIsPicking] = useState(false);
  return (
    <>
      <EmptyState
        icon={CloudOff}
        tone="neutral"
        title="You’re offline"
        message="Scanning needs a connection. You can attach the document now and type the details; it uploads later."
        action={{ label: 'Attach without scanning', onPress: () => setIsPicking(true) }}
      />
      <SourceSheet
        isOpen={isPicking}
        title="Attach"
        kind={target}
        onPick={onPick}
        onClose={() => setIsPicking(false)}
      />
    </>
  );
}

function ScanBody({ target, scan: { attempt, start, skip } }) {
  const isOnline = useIsOnline();
  if (!attempt && !isOnline) return <OfflineState target={target} onPick={skip} />;

  const skipScan = () => skip(attempt.file);
  if (attempt?.isInterrupted) {
    return (
      <EmptyState
        icon={CloudOff}
        tone="neutral"
        title="You’re offline"
        message="The scan couldn’t reach Kilomark. Your document is still here."
        action={{ label: 'Try again', onPress: () => start(attempt.file) }}
        secondaryAction={{ label: 'Type the details instead', onPress: skipScan }}
      />
    );
  }
  return (
    <>
      {attempt ? (
        <ScanProgress {...attempt} onSkip={skipScan} />
      ) : (
        <ScanStart target={target} onPick={start} />
      )}
      <Banner icon={ShieldCheck} tone="neutral">
        Read on Kilomark’s own server, never by an outside AI service.
      </Banner>
    </>
  );
}

/** Params: `target`, `vehicleId`, and `returnTo`, the editor that shows the result for review. */
export function ScanScreen({ navigation, route }) {
  const { target, vehicleId, returnTo } = route.params;
  // When that editor is not open yet, popTo replaces this screen with it.
  const scan = useScan(target, (result) =>
    navigation.popTo(returnTo, { vehicleId, scan: result }, { merge: true }),
  );
  return (
    <Screen title={TITLES[target]} leading="close">
      <ScrollBody>
        <ScanBody target={target} scan={scan} />
      </ScrollBody>
    </Screen>
  );
}
