import Bell from 'lucide-react-native/icons/bell';
import FileText from 'lucide-react-native/icons/file-text';
import NotebookText from 'lucide-react-native/icons/notebook-text';
import Repeat from 'lucide-react-native/icons/repeat';
import Route from 'lucide-react-native/icons/route';
import UserMinus from 'lucide-react-native/icons/user-minus';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { colors } from '../../constants/theme';

const SECTIONS = [
  {
    heading: 'Goes to the new owner',
    tone: 'info',
    terms: [
      {
        icon: NotebookText,
        title: 'The whole history',
        subtitle: 'Every record, with its amount and notes',
      },
      {
        icon: FileText,
        title: 'All documents and photos',
        subtitle: 'The registration and invoices too. Delete any that you want to keep private.',
      },
      { icon: Bell, title: 'Reminders and the condition of parts' },
    ],
  },
  {
    heading: 'Stays with you',
    tone: 'success',
    terms: [
      {
        icon: Route,
        title: 'Your trips and routes',
        subtitle: 'They still count for your mileage allowance',
      },
    ],
  },
  {
    heading: 'Ends',
    tone: 'neutral',
    terms: [
      { icon: UserMinus, title: 'Access for you and every member' },
      { icon: Repeat, title: 'Recurring expenses' },
    ],
  },
];

/** What accepting a transfer does, as its sender sees it. */
export function TransferTerms() {
  return SECTIONS.map(({ heading, tone, terms }) => (
    <View key={heading}>
      <AppText role="heading" variant="label" color={colors.textLabel}>
        {heading}
      </AppText>
      {terms.map(({ icon, ...texts }, index) => (
        <ListRow
          key={texts.title}
          {...texts}
          leading={<IconTile icon={icon} tone={tone} size={36} />}
          hasDivider={index > 0}
        />
      ))}
    </View>
  ));
}
