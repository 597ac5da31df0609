import FolderArchive from 'lucide-react-native/icons/folder-archive';
import Share from 'lucide-react-native/icons/share';
import { useState } from 'react';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { Footer } from '../../components/Footer';
import { SelectField } from '../../components/form/SelectField';
import { QueryState } from '../../components/QueryState';
import { Screen } from '../../components/Screen';
import { ScrollBody } from '../../components/ScrollBody';
import { SectionHeader } from '../../components/SectionHeader';
import { SwitchRow } from '../../components/SwitchRow';
import { toVehicleOptions } from '../../components/vehicle/vehicleOptions';
import { colors } from '../../constants/theme';
import { useVehicles } from '../../context/AccountContext';
import { useLocalQuery } from '../../hooks/useLocalQuery';
import { countExportContent, listExportContent } from '../../services/export/exportArchive';
import { ExportResult } from './ExportResult';
import { countItems, ItemCounts } from './ItemCounts';
import { ProgressStep } from './ProgressStep';
import { useExport } from './useExport';

const ALL_VEHICLES_OPTION = { value: null, label: 'All vehicles', icon: FolderArchive };

/** Exports one vehicle or all of them. Takes `{ vehicleId? }`. */
export function ExportScreen({ route, navigation }) {
  const vehicles = useVehicles();
  const [vehicleId, setVehicleId] = useState(route.params?.vehicleId ?? null);
  const [includesDocuments, setIncludesDocuments] = useState(true);
  const query = useLocalQuery(['exportContent', vehicleId], (account) =>
    listExportContent(account, vehicleId),
  );
  const getContent = () => (includesDocuments ? query.data : { ...query.data, documents: [] });
  const { progress, archive, start, cancel } = useExport(getContent);

  if (progress !== null) {
    return (
      <ProgressStep
        title="Export"
        label="Preparing your ZIP"
        progress={progress}
        onCancel={cancel}
      />
    );
  }
  if (archive) return <ExportResult archive={archive} onRetry={start} />;

  function renderContent({ documents }) {
    const counts = countExportContent(getContent());
    if (vehicles.length === 0 && countItems(counts) === 0) {
      return (
        <ScrollBody>
          <EmptyState
            icon={FolderArchive}
            title="Nothing to export yet"
            message="Once you have a vehicle, you can take all of its data with you."
            action={{ label: 'Add a vehicle', onPress: () => navigation.replace('VehicleEditor') }}
          />
        </ScrollBody>
      );
    }
    return (
      <>
        <ScrollBody>
          <Card>
            <SelectField
              label="What to export"
              options={[ALL_VEHICLES_OPTION, ...toVehicleOptions(vehicles)]}
              value={vehicleId}
              onChange={setVehicleId}
            />
          </Card>
          {documents.length > 0 ? (
            <Card isList>
              <SwitchRow
                title="Include documents"
                subtitle="Photos, invoices and registrations"
                value={includesDocuments}
                onChange={setIncludesDocuments}
              />
            </Card>
          ) : null}
          <SectionHeader title="In the ZIP" />
          <ItemCounts counts={counts} />
          <AppText variant="detail" color={colors.textSecondaryOnGrey}>
            The CSV files open in any spreadsheet, in kilometres and litres. Import the ZIP to
            restore it all. Trip routes stay on this phone.
          </AppText>
        </ScrollBody>
        <Footer>
          <Button label="Export" icon={Share} disabled={query.isPlaceholderData} onPress={start} />
        </Footer>
      </>
    );
  }

  return (
    <Screen title="Export">
      <QueryState query={query}>{renderContent}</QueryState>
    </Screen>
  );
}
