import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import FileText from 'lucide-react-native/icons/file-text';
import { StyleSheet, View } from 'react-native';

import { canExportReport } from '../../../domain/allowance/report';
import { Button } from '../../components/Button';
import { Footer } from '../../components/Footer';
import { spacing } from '../../constants/theme';
import { useAccount } from '../../context/AccountContext';
import { useAction } from '../../hooks/useAction';
import { shareReportCsv, shareReportPdf } from '../../services/allowance/exportReport';

function ExportButton({ report, shareReport, ...buttonProps }) {
  const account = useAccount();
  const share = useAction(() => shareReport(account, report));
  return (
    <Button
      {...buttonProps}
      disabled={!canExportReport(report)}
      isLoading={share.isRunning}
      onPress={() => share.run()}
    />
  );
}

export function ExportFooter({ report }) {
  return (
    <Footer>
      <View style={styles.buttons}>
        <ExportButton
          report={report}
          shareReport={shareReportCsv}
          variant="secondary"
          icon={FileSpreadsheet}
          label="CSV"
          accessibilityLabel="Export CSV"
          style={styles.secondary}
        />
        <ExportButton
          report={report}
          shareReport={shareReportPdf}
          icon={FileText}
          label="Export PDF"
          style={styles.primary}
        />
      </View>
    </Footer>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', gap: spacing.sm },
  secondary: { flex: 2 },
  primary: { flex: 3 },
});
