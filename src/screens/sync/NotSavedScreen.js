import { FlashList } from '@shopify/flash-list';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import { StyleSheet, View } from 'react-native';

import { formatCount } from '../../../domain/text';
import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { ButtonRow } from '../../components/ButtonRow';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { Footer } from '../../components/Footer';
import { QueryState } from '../../components/QueryState';
import { Screen } from '../../components/Screen';
import { useContentPadding } from '../../components/ScrollBody';
import { colors, spacing } from '../../constants/theme';
import { useAccount, useFormatter } from '../../context/AccountContext';
import { askConfirmation } from '../../feedback/confirmation';
import { describeErrorCode } from '../../feedback/errorMessages';
import { showToast } from '../../feedback/toast';
import { useAction } from '../../hooks/useAction';
import { useLocalQuery } from '../../hooks/useLocalQuery';
import {
  discardRejectedEdits,
  getRejectedEdits,
  retryRejectedEdits,
} from '../../services/syncStatus';
import { describeRejectedEdit } from './describeRejectedEdit';

// The server never accepts a deleted id again.
const PERMANENT_ERROR_CODES = ['deleted', 'vehicle_deleted'];

const canRetryEdit = ({ errorCode }) => !PERMANENT_ERROR_CODES.includes(errorCode);

function EditButtons({ edits, labelSuffix = '' }) {
  const account = useAccount();
  const retriableEdits = edits.filter(canRetryEdit);

  const retry = useAction(async () => {
    const failureCount = await retryRejectedEdits(account, retriableEdits);
    if (failureCount > 0) {
      showToast(`${formatCount(failureCount, 'change')} can’t be retried: what it edits is gone.`, {
        isError: true,
      });
    }
  });

  const discard = useAction(async () => {
    const isConfirmed = await askConfirmation({
      title: `Discard ${formatCount(edits.length, 'change')}?`,
      message: 'What you entered is removed from this phone.',
      confirmLabel: 'Discard',
    });
    if (isConfirmed) await discardRejectedEdits(account, edits);
  });

  return (
    <ButtonRow
      isCompact
      buttons={[
        { variant: 'secondary', label: `Discard${labelSuffix}`, onPress: discard.run },
        retriableEdits.length > 0 && {
          label: `Retry${labelSuffix}`,
          isLoading: retry.isRunning,
          onPress: retry.run,
        },
      ]}
    />
  );
}

function RejectedEditCard({ edit }) {
  const { title, values } = describeRejectedEdit(edit, useFormatter());
  return (
    <Card style={styles.card}>
      <View>
        <AppText variant="bodyStrong">{title}</AppText>
        {values ? (
          <AppText variant="secondary" color={colors.textSecondary} selectable>
            {values}
          </AppText>
        ) : null}
      </View>
      <Banner icon={CircleAlert} tone="danger">
        {describeErrorCode(edit.errorCode)}
      </Banner>
      <EditButtons edits={[edit]} />
    </Card>
  );
}

export function NotSavedScreen({ navigation }) {
  const query = useLocalQuery(['rejectedEdits'], getRejectedEdits);
  const padding = useContentPadding();

  function renderEdits(edits) {
    if (edits.length === 0) {
      return (
        <EmptyState
          icon={CloudCheck}
          tone="success"
          title="Nothing left to review"
          message="A change that the server refuses waits here until you retry or discard it."
          action={{ label: 'Done', onPress: navigation.goBack }}
        />
      );
    }
    return (
      <>
        <FlashList
          data={edits}
          keyExtractor={({ sequence }) => String(sequence)}
          renderItem={({ item }) => <RejectedEditCard edit={item} />}
          contentContainerStyle={padding}
        />
        {edits.length > 1 ? (
          <Footer>
            <EditButtons edits={edits} labelSuffix=" all" />
          </Footer>
        ) : null}
      </>
    );
  }

  return (
    <Screen title="Not saved">
      <QueryState query={query}>{renderEdits}</QueryState>
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: { marginBottom: spacing.md },
});
