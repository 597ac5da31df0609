import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { MAX_CITATION_COUNT } from '../../../domain/assistant';
import { AppText } from '../../components/AppText';
import { ListRow } from '../../components/ListRow';
import { RecordRow } from '../../components/record/RecordRow';
import { Sheet } from '../../components/Sheet';
import { colors, spacing } from '../../constants/theme';
import { useLocalQuery } from '../../hooks/useLocalQuery';
import { listCitedRecords } from '../../services/assistant';

const MAX_INLINE_COUNT = 2;

/** The records that an answer draws on. Each opens its detail screen; many open in a sheet. */
export function Citations({ recordIds }) {
  const navigation = useNavigation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { data: records = [] } = useLocalQuery(['citedRecords', recordIds], (account) =>
    listCitedRecords(account, recordIds),
  );
  if (records.length === 0) return null;

  function openRecord(recordId) {
    setIsSheetOpen(false);
    navigation.navigate('RecordDetail', { recordId });
  }

  const isSample = recordIds.length === MAX_CITATION_COUNT;
  const rows = records.map((record, index) => (
    <RecordRow
      key={record.id}
      record={record}
      showsYear
      hasDivider={index > 0}
      onPress={() => openRecord(record.id)}
    />
  ));
  return (
    <View style={styles.citations}>
      {records.length > MAX_INLINE_COUNT ? (
        <ListRow
          title={`See ${records.length}${isSample ? ' of the' : ''} source records`}
          titleColor={colors.primaryDark}
          onPress={() => setIsSheetOpen(true)}
        />
      ) : (
        <>
          <AppText variant="captionStrong" color={colors.textSecondary} style={styles.heading}>
            From your logbook
          </AppText>
          {rows}
        </>
      )}
      <Sheet isOpen={isSheetOpen} title="Source records" onClose={() => setIsSheetOpen(false)}>
        {rows}
      </Sheet>
    </View>
  );
}

const styles = StyleSheet.create({
  citations: { marginBottom: -spacing.md, borderTopWidth: 1, borderTopColor: colors.border },
  heading: { marginTop: spacing.md },
});
