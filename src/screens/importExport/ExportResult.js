import { useNavigation } from '@react-navigation/native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import FileX from 'lucide-react-native/icons/file-x';
import Share from 'lucide-react-native/icons/share';

import { joinDetails } from '../../../domain/formatting/records';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Footer } from '../../components/Footer';
import { IconHeading } from '../../components/IconHeading';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { ScrollBody } from '../../components/ScrollBody';
import { useAccount, useFormatter } from '../../context/AccountContext';
import { useAction } from '../../hooks/useAction';
import { shareArchive } from '../../services/export/exportArchive';
import { formatGroupedCount, ItemCounts } from './ItemCounts';

const FAILURE_TEXTS = {
  unavailable: 'It isn’t on this phone and couldn’t be downloaded.',
  archiveFull: 'The ZIP is full. Export this vehicle on its own.',
};

function MissingDocuments({ documents, onRetry }) {
  const formatter = useFormatter();
  return (
    <>
      <IconHeading
        role="alert"
        icon={FileX}
        tone="warning"
        title={`${formatGroupedCount(documents.length, 'file', formatter)} left out`}
        message="Everything else is in the ZIP. You can share it now or try again."
      />
      <Button variant="secondary" label="Try again" onPress={onRetry} />
      <Card isList>
        {documents.map(({ id, fileName, vehicleName, failure }, index) => (
          <ListRow
            key={id}
            title={fileName}
            subtitle={joinDetails(vehicleName, FAILURE_TEXTS[failure])}
            hasDivider={index > 0}
          />
        ))}
      </Card>
    </>
  );
}

export function ExportResult({ archive, onRetry }) {
  const account = useAccount();
  const navigation = useNavigation();
  const share = useAction(() => shareArchive(account, archive));
  const shareProps = { icon: Share, isLoading: share.isRunning, onPress: () => share.run() };
  const isComplete = archive.missingDocuments.length === 0;
  return (
    <Screen title="Export" leading="close">
      <ScrollBody>
        {isComplete ? (
          <>
            <IconHeading
              role="alert"
              icon={CircleCheck}
              tone="success"
              title="Your ZIP is ready"
              message={archive.fileName}
            />
            <Button variant="secondary" label="Share again" {...shareProps} />
            <ItemCounts counts={archive.counts} />
          </>
        ) : (
          <MissingDocuments documents={archive.missingDocuments} onRetry={onRetry} />
        )}
      </ScrollBody>
      <Footer>
        {isComplete ? (
          <Button label="Done" onPress={() => navigation.goBack()} />
        ) : (
          <Button label="Share without them" {...shareProps} />
        )}
      </Footer>
    </Screen>
  );
}
