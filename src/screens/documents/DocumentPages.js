import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import FileText from 'lucide-react-native/icons/file-text';
import { useState } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { EmptyState } from '../../components/EmptyState';
import { ErrorState } from '../../components/ErrorState';
import { IconButton } from '../../components/IconButton';
import { ScrollBody } from '../../components/ScrollBody';
import { colors, spacing } from '../../constants/theme';
import { useDocumentImage } from '../../hooks/useDocuments';
import { ZoomableImage } from './ZoomableImage';

const ERROR_MESSAGES = {
  unreachable: 'This page isn’t on your phone yet. Open it once online, and it stays.',
};

function NoPreview({ file, onShare }) {
  const isOnServer = Boolean(file.vehicleId ?? file.isFileSent) && !file.isPending;
  return (
    <EmptyState
      icon={FileText}
      tone="neutral"
      title={isOnServer ? 'No preview' : 'No preview yet'}
      message={
        isOnServer
          ? 'This PDF may need a password.'
          : 'Its pages appear here once it has been uploaded.'
      }
      action={{ label: 'Open in another app', onPress: onShare }}
    />
  );
}

function Page({ file, pageNumber, onSwipe, onShare }) {
  const { data: uri, error, refetch } = useDocumentImage(file, pageNumber);
  if (uri) {
    const label = `${file.fileName}, page ${pageNumber}`;
    return <ZoomableImage uri={uri} label={label} onSwipe={onSwipe} />;
  }
  if (uri === undefined && !error) {
    return (
      <ActivityIndicator
        aria-label="Loading"
        size="large"
        color={colors.onDark}
        style={styles.spinner}
      />
    );
  }
  return (
    <View style={styles.message}>
      <ScrollBody>
        {error ? (
          <ErrorState error={error} errorMessages={ERROR_MESSAGES} onRetry={refetch} />
        ) : (
          <NoPreview file={file} onShare={onShare} />
        )}
      </ScrollBody>
    </View>
  );
}

function PageButton({ isEnabled, ...props }) {
  return (
    <IconButton
      {...props}
      disabled={!isEnabled}
      color={isEnabled ? colors.onDark : colors.textSecondary}
    />
  );
}

export function DocumentPages({ file, onShare }) {
  const [pageNumber, setPageNumber] = useState(1);
  const pageCount = file.pageCount ?? 1;
  const turnPage = (step) => setPageNumber(Math.min(Math.max(pageNumber + step, 1), pageCount));

  return (
    <View style={styles.pages}>
      <Page
        key={pageNumber}
        file={file}
        pageNumber={pageNumber}
        onSwipe={turnPage}
        onShare={onShare}
      />
      {pageCount > 1 ? (
        <View style={styles.pager}>
          <PageButton
            icon={ChevronLeft}
            label="Previous page"
            isEnabled={pageNumber > 1}
            onPress={() => turnPage(-1)}
          />
          <AppText variant="label" color={colors.onDark}>
            Page {pageNumber} of {pageCount}
          </AppText>
          <PageButton
            icon={ChevronRight}
            label="Next page"
            isEnabled={pageNumber < pageCount}
            onPress={() => turnPage(1)}
          />
        </View>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  pages: { flex: 1, backgroundColor: colors.dark },
  spinner: { flex: 1 },
  message: { flex: 1, backgroundColor: colors.screen },
  pager: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: spacing.lg },
});
