import CarFront from 'lucide-react-native/icons/car-front';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import Cog from 'lucide-react-native/icons/cog';
import Droplets from 'lucide-react-native/icons/droplets';
import Fuel from 'lucide-react-native/icons/fuel';
import Motorbike from 'lucide-react-native/icons/motorbike';
import SprayCan from 'lucide-react-native/icons/spray-can';
import Truck from 'lucide-react-native/icons/truck';
import Wrench from 'lucide-react-native/icons/wrench';
import Zap from 'lucide-react-native/icons/zap';

import { PROFESSION_LABELS } from '../../../domain/map/professions';

export const PROFESSION_ICONS = {
  repair: Wrench,
  tyres: CircleDot,
  inspection: ClipboardCheck,
  body_shop: SprayCan,
  motorcycle: Motorbike,
  car_wash: Droplets,
  parts: Cog,
  dealer: CarFront,
  towing: Truck,
};

export const SEGMENTS = {
  professionals: {
    label: 'Professionals',
    noun: 'professional',
    dataName: 'directory',
    icon: Wrench,
    tone: 'maintenance',
    clusterRadius: 30,
  },
  stations: {
    label: 'Fuel',
    noun: 'station',
    dataName: 'fuel prices',
    icon: Fuel,
    tone: 'fuel',
    clusterRadius: 64,
  },
  chargePoints: {
    label: 'EV',
    noun: 'charging station',
    dataName: 'charging data',
    icon: Zap,
    tone: 'success',
    clusterRadius: 46,
  },
};

const UNNAMED_TITLES = { stations: 'Fuel station', chargePoints: 'Charging station' };

export function getPlaceTitle(place, segment) {
  return place.name ?? UNNAMED_TITLES[segment] ?? PROFESSION_LABELS[place.professions[0]];
}

export function getPlaceIcon(place, segment) {
  return PROFESSION_ICONS[place.professions?.[0]] ?? SEGMENTS[segment].icon;
}
