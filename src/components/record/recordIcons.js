import CircleParking from 'lucide-react-native/icons/circle-parking';
import Droplets from 'lucide-react-native/icons/droplets';
import Fuel from 'lucide-react-native/icons/fuel';
import Gauge from 'lucide-react-native/icons/gauge';
import HandCoins from 'lucide-react-native/icons/hand-coins';
import Landmark from 'lucide-react-native/icons/landmark';
import PlugZap from 'lucide-react-native/icons/plug-zap';
import Receipt from 'lucide-react-native/icons/receipt';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import Siren from 'lucide-react-native/icons/siren';
import Ticket from 'lucide-react-native/icons/ticket';
import Wrench from 'lucide-react-native/icons/wrench';

export const RECORD_KIND_ICONS = {
  fuel: Fuel,
  maintenance: Wrench,
  expense: Receipt,
  odometer: Gauge,
};

export const EXPENSE_CATEGORY_ICONS = {
  insurance: ShieldCheck,
  tolls: Ticket,
  parking: CircleParking,
  wash: Droplets,
  tax: Landmark,
  fines: Siren,
  financing: HandCoins,
  accessories: ShoppingBag,
  other: Receipt,
};

export function getKindIcon({ kind, energyType }) {
  return kind === 'fuel' && energyType === 'electricity' ? PlugZap : RECORD_KIND_ICONS[kind];
}

export function getRecordIcon(record) {
  return EXPENSE_CATEGORY_ICONS[record.category] ?? getKindIcon(record);
}
