import Battery from 'lucide-react-native/icons/battery';
import BatteryCharging from 'lucide-react-native/icons/battery-charging';
import ChevronsDownUp from 'lucide-react-native/icons/chevrons-down-up';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import CloudRain from 'lucide-react-native/icons/cloud-rain';
import Cloudy from 'lucide-react-native/icons/cloudy';
import Cog from 'lucide-react-native/icons/cog';
import Disc3 from 'lucide-react-native/icons/disc-3';
import Droplet from 'lucide-react-native/icons/droplet';
import Droplets from 'lucide-react-native/icons/droplets';
import Fan from 'lucide-react-native/icons/fan';
import Funnel from 'lucide-react-native/icons/funnel';
import Link from 'lucide-react-native/icons/link';
import Settings from 'lucide-react-native/icons/settings';
import Thermometer from 'lucide-react-native/icons/thermometer';
import Wind from 'lucide-react-native/icons/wind';
import Zap from 'lucide-react-native/icons/zap';

import { roundTo } from '../../../domain/numbers';

export const PART_ICONS = {
  engine_oil: Droplet,
  air_filter: Wind,
  fuel_filter: Funnel,
  spark_plugs: Zap,
  timing_belt: Cog,
  coolant: Thermometer,
  clutch: Settings,
  drive_chain: Link,
  exhaust: Cloudy,
  battery: Battery,
  traction_battery: BatteryCharging,
  brake_front: Disc3,
  brake_rear: Disc3,
  brake_fluid: Droplets,
  tyre_front: CircleDot,
  tyre_rear: CircleDot,
  suspension: ChevronsDownUp,
  cabin_filter: Fan,
  wipers: CloudRain,
};

export const CONDITION_APPEARANCES = {
  red: { label: 'Replace', tone: 'danger' },
  amber: { label: 'Worn', tone: 'warning' },
  green: { label: 'Good', tone: 'success' },
  grey: { label: 'No history', tone: 'neutral' },
};

/** Rounds down, so that 70% and 100% are shown only once their thresholds are reached. */
export function formatWear(wear) {
  return `${Math.floor(roundTo(wear * 100, 6))}%`;
}
