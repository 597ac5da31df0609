import Globe from 'lucide-react-native/icons/globe';
import Mail from 'lucide-react-native/icons/mail';
import Phone from 'lucide-react-native/icons/phone';

import { getEmailUrl, getPhoneUrl } from '../../../../domain/map/contactLinks';
import { Chip, ChipGroup } from '../../../components/Chip';
import { useOpenLink } from '../../../hooks/useOpenLink';

export function ContactChips({ place: { phone, email, website } }) {
  const openLink = useOpenLink();
  const contacts = [
    phone && { label: 'Call', icon: Phone, url: getPhoneUrl(phone) },
    email && { label: 'E-mail', icon: Mail, url: getEmailUrl(email) },
    website && { label: 'Website', icon: Globe, url: website },
  ].filter(Boolean);
  if (contacts.length === 0) return null;

  return (
    <ChipGroup>
      {contacts.map(({ label, icon, url }) => (
        <Chip key={label} label={label} icon={icon} onPress={() => openLink(url)} />
      ))}
    </ChipGroup>
  );
}
