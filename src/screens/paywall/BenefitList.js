import Box from 'lucide-react-native/icons/box';
import Calculator from 'lucide-react-native/icons/calculator';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import InfinityIcon from 'lucide-react-native/icons/infinity';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { colors, spacing } from '../../constants/theme';

const BENEFITS = [
  {
    icon: InfinityIcon,
    tone: 'primary',
    title: 'Unlimited vehicles and records',
    detail: 'Every vehicle, with its whole history',
  },
  {
    icon: ChartColumn,
    tone: 'fuel',
    title: 'Statistics',
    detail: 'Where the money goes, month by month',
  },
  {
    icon: Calculator,
    tone: 'success',
    title: 'Mileage allowance',
    detail: 'French tax reports in PDF and CSV',
  },
  { icon: Box, tone: 'maintenance', title: 'Parts in 3D', detail: 'See what is wearing out' },
  {
    icon: MessageCircle,
    tone: 'expense',
    title: 'Assistant',
    detail: 'Answers from your own logbook',
  },
];

export function BenefitList() {
  return (
    <Card>
      {BENEFITS.map(({ icon, tone, title, detail }) => (
        <View key={title} accessible style={styles.benefit}>
          <IconTile icon={icon} tone={tone} size={36} />
          <View style={styles.texts}>
            <AppText variant="rowTitle">{title}</AppText>
            <AppText variant="detail" color={colors.textSecondary}>
              {detail}
            </AppText>
          </View>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  benefit: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1 },
});
