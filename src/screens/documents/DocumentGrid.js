import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { DOCUMENT_KINDS } from '../../../domain/documents/documents';
import { Chip, ChipRow } from '../../components/Chip';
import { createRefreshControl, useContentPadding } from '../../components/ScrollBody';
import { spacing } from '../../constants/theme';
import { DocumentTile } from './DocumentTile';

const FILTER_LABELS = {
  registration: 'Registration',
  invoice: 'Invoices',
  photo: 'Photos',
  other: 'Other',
};

function splitIntoPairs(items) {
  return items.flatMap((_, index) => (index % 2 === 0 ? [items.slice(index, index + 2)] : []));
}

function renderRow({ item: [leftDocument, rightDocument] }) {
  return (
    <View style={styles.row}>
      <DocumentTile document={leftDocument} />
      {rightDocument ? <DocumentTile document={rightDocument} /> : <View style={styles.filler} />}
    </View>
  );
}

export function DocumentGrid({ documents, refresh }) {
  const padding = useContentPadding({ hasFab: true });
  const [chosenKind, setChosenKind] = useState(null);
  const kinds = DOCUMENT_KINDS.filter((kind) =>
    documents.some((document) => document.kind === kind),
  );
  // The last document of the chosen kind may have been deleted.
  const selectedKind = kinds.includes(chosenKind) ? chosenKind : null;

  const filters = (
    <View style={styles.filters}>
      <ChipRow>
        {[null, ...kinds].map((kind) => (
          <Chip
            key={String(kind)}
            label={FILTER_LABELS[kind] ?? 'All'}
            isSelected={kind === selectedKind}
            onPress={() => setChosenKind(kind)}
          />
        ))}
      </ChipRow>
    </View>
  );
  return (
    <FlashList
      data={splitIntoPairs(documents.filter(({ kind }) => !selectedKind || kind === selectedKind))}
      keyExtractor={([{ id }]) => id}
      renderItem={renderRow}
      ListHeaderComponent={kinds.length > 1 ? filters : null}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={padding}
      refreshControl={createRefreshControl(refresh)}
    />
  );
}

const styles = StyleSheet.create({
  filters: { marginTop: -spacing.xs, marginBottom: spacing.sm },
  row: { flexDirection: 'row', gap: spacing.md, paddingBottom: spacing.md },
  filler: { flex: 1 },
});
