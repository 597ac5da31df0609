import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import FileUp from 'lucide-react-native/icons/file-up';
import FolderArchive from 'lucide-react-native/icons/folder-archive';
import Fuel from 'lucide-react-native/icons/fuel';
import { StyleSheet } from 'react-native';

import { toLocalDate } from '../../../domain/dates';
import { joinDetails } from '../../../domain/formatting/records';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { FeatureList } from '../../components/FeatureList';
import { Footer } from '../../components/Footer';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { ScrollBody } from '../../components/ScrollBody';
import { SectionHeader } from '../../components/SectionHeader';
import { colors, spacing } from '../../constants/theme';
import { useFormatter, useToday } from '../../context/AccountContext';
import { useLocalQuery } from '../../hooks/useLocalQuery';
import { getLastImport } from '../../services/import/lastImport';
import { describeCounts } from './ItemCounts';
import { useUndoImport } from './useUndoImport';

const SOURCES = [
  {
    icon: Fuel,
    tone: 'fuel',
    title: 'Another app',
    subtitle: 'The CSV export of Fuelio, Drivvo, Fuelly, Spritmonitor or LubeLogger',
  },
  {
    icon: FileSpreadsheet,
    tone: 'success',
    title: 'Your own spreadsheet',
    subtitle: 'Saved as CSV UTF-8, with any columns in any order',
  },
  {
    icon: FolderArchive,
    tone: 'primary',
    title: 'A Kilomark export',
    subtitle: 'The ZIP, with its trips, reminders and documents',
  },
];

function LastImport({ receipt }) {
  const formatter = useFormatter();
  const today = useToday();
  const undo = useUndoImport(receipt);
  const date = formatter.formatRelativeDate(toLocalDate(receipt.importedAt), today);
  return (
    <>
      <SectionHeader title="Last import" />
      <Card isList>
        <ListRow
          title={receipt.fileName}
          subtitle={joinDetails(date, describeCounts(receipt.counts, formatter))}
          trailing={
            <Button
              variant="text"
              label="Undo"
              isCompact
              isLoading={undo.isRunning}
              onPress={() => undo.run()}
            />
          }
        />
      </Card>
    </>
  );
}

export function ChooseFileStep({ onChooseFile }) {
  const { data: lastImport } = useLocalQuery(['lastImport'], getLastImport);
  return (
    <Screen title="Import">
      <ScrollBody>
        <Card style={styles.introduction}>
          <AppText role="heading" variant="title" color={colors.onDark}>
            Bring your history with you
          </AppText>
          <AppText variant="secondary" color={colors.onDarkSecondary}>
            The file is read on this phone. You see what was found before anything is added, and you
            can undo it afterwards.
          </AppText>
        </Card>
        {lastImport ? <LastImport receipt={lastImport} /> : null}
        <SectionHeader title="Import from" />
        <FeatureList items={SOURCES} />
      </ScrollBody>
      <Footer>
        <Button label="Choose a file" icon={FileUp} onPress={onChooseFile} />
      </Footer>
    </Screen>
  );
}

const styles = StyleSheet.create({
  introduction: { gap: spacing.sm, backgroundColor: colors.dark },
});
