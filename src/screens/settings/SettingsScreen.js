import Crown from 'lucide-react-native/icons/crown';
import Download from 'lucide-react-native/icons/download';
import ExternalLink from 'lucide-react-native/icons/external-link';
import Ticket from 'lucide-react-native/icons/ticket';
import Upload from 'lucide-react-native/icons/upload';

import { Avatar } from '../../components/Avatar';
import { Card } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { ScrollBody } from '../../components/ScrollBody';
import { SectionHeader } from '../../components/SectionHeader';
import { colors } from '../../constants/theme';
import { useIsPremium, useUser } from '../../context/AccountContext';
import { useLegalLinks } from '../../hooks/useLegalLinks';
import { AssistantConsentSetting } from '../assistant/AssistantConsentSetting';
import { usePlanDescription } from '../paywall/usePlanDescription';
import { TripSettings } from '../trips/TripSettings';
import { DeleteAccountRow, SignOutRow } from './accountRows';
import { UnitSettings } from './UnitSettings';

function Section({ title, children }) {
  return (
    <>
      <SectionHeader title={title} />
      <Card isList>{children}</Card>
    </>
  );
}

function LegalSection() {
  const links = useLegalLinks();
  if (links.length === 0) return null;
  return (
    <Section title="About Kilomark">
      {links.map(({ label, open }, index) => (
        <ListRow
          key={label}
          title={label}
          trailing={<ExternalLink color={colors.textSecondary} size={20} />}
          hasDivider={index > 0}
          onPress={open}
        />
      ))}
    </Section>
  );
}

export function SettingsScreen({ navigation }) {
  const { displayName, email } = useUser();
  const isPremium = useIsPremium();
  const planDescription = usePlanDescription();

  return (
    <Screen title="Settings" leading="menu">
      <ScrollBody>
        <Card isList>
          <ListRow
            leading={<Avatar name={displayName || email} />}
            title={displayName || 'Add your name'}
            subtitle={email}
            onPress={() => navigation.navigate('NameEditor')}
          />
          <ListRow
            leading={<IconTile icon={Crown} tone="warning" />}
            title={isPremium ? 'Kilomark Premium' : 'Get Premium'}
            subtitle={planDescription}
            hasDivider
            onPress={() => navigation.navigate('Paywall')}
          />
        </Card>
        <Section title="Units and currency">
          <UnitSettings />
        </Section>
        <Section title="Trips">
          <TripSettings />
        </Section>
        <Section title="Assistant">
          <AssistantConsentSetting />
        </Section>
        <Section title="Your logbook">
          <ListRow
            icon={Download}
            title="Import"
            subtitle="From an app or a spreadsheet"
            onPress={() => navigation.navigate('Import', {})}
          />
          <ListRow
            icon={Upload}
            title="Export"
            subtitle="Records and files, in one ZIP"
            hasDivider
            onPress={() => navigation.navigate('Export', {})}
          />
          <ListRow
            icon={Ticket}
            title="Enter an invitation code"
            subtitle="From a share or a transfer"
            hasDivider
            onPress={() => navigation.navigate('InvitationCode')}
          />
        </Section>
        <LegalSection />
        <Section title="Account">
          <SignOutRow />
          <DeleteAccountRow />
        </Section>
      </ScrollBody>
    </Screen>
  );
}
