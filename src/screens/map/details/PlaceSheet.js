import Lock from 'lucide-react-native/icons/lock';
import { StyleSheet, View } from 'react-native';

import { joinDetails } from '../../../../domain/formatting/records';
import { PROFESSION_LABELS } from '../../../../domain/map/professions';
import {
  createChargeDraft,
  createFillUpDraft,
  createServiceDraft,
} from '../../../../domain/map/recordDrafts';
import { AppText } from '../../../components/AppText';
import { IconTile } from '../../../components/IconTile';
import { Sheet } from '../../../components/Sheet';
import { colors, spacing } from '../../../constants/theme';
import { useFormatter } from '../../../context/AccountContext';
import { useAdapters } from '../../../context/RuntimeContext';
import {
  describeAvailability,
  describeOpening,
  formatPlaceDistance,
} from '../../../formatting/places';
import { useAddRecord } from '../../../hooks/useAddRecord';
import { Credits } from '../Credits';
import { getPlaceIcon, getPlaceTitle, SEGMENTS } from '../segments';
import { ChargePointDetails } from './ChargePointDetails';
import { ContactChips } from './ContactChips';
import { BadgeList } from './DetailSection';
import { LogRecordButton } from './LogRecordButton';
import { NavigateButton } from './NavigateButton';
import { ProfessionalDetails } from './ProfessionalDetails';
import { StationDetails } from './StationDetails';

const CONTENT_BY_SEGMENT = {
  professionals: {
    Details: ProfessionalDetails,
    logLabel: 'Log a service here',
    createDraft: createServiceDraft,
    listBadges: (place) =>
      place.professions.map((key) => ({ label: PROFESSION_LABELS[key], tone: 'maintenance' })),
  },
  stations: {
    Details: StationDetails,
    logLabel: 'Log a fill-up here',
    createDraft: createFillUpDraft,
    listBadges: (place) => [
      describeOpening(place) ?? { label: 'Hours unknown' },
      place.brand && place.brand !== place.name && { label: place.brand, tone: 'fuel' },
    ],
  },
  chargePoints: {
    Details: ChargePointDetails,
    logLabel: 'Log a charge here',
    createDraft: createChargeDraft,
    listBadges: (place) => [
      describeAvailability(place.availableCount, place.pointCount),
      place.isPublic === false && { label: 'Restricted access', icon: Lock, tone: 'warning' },
    ],
  },
};

/** `result` is the search result that `place` comes from. */
export function PlaceSheet({ place, result, filters: { segment, fuel }, onClose }) {
  const { clock } = useAdapters();
  const formatter = useFormatter();
  const addRecord = useAddRecord();
  const { Details, logLabel, createDraft, listBadges } = CONTENT_BY_SEGMENT[segment];

  function openEditor(vehicle, draft) {
    onClose();
    addRecord(vehicle, draft);
  }

  return (
    <Sheet isOpen onClose={onClose}>
      <View style={styles.heading}>
        <IconTile icon={getPlaceIcon(place, segment)} tone={SEGMENTS[segment].tone} size={48} />
        <View style={styles.titles}>
          <AppText role="heading" variant="title">
            {getPlaceTitle(place, segment)}
          </AppText>
          <AppText variant="secondary" color={colors.textSecondary} selectable>
            {joinDetails(formatPlaceDistance(place, formatter), place.address)}
          </AppText>
          <BadgeList badges={listBadges(place)} />
        </View>
      </View>
      <View style={styles.actions}>
        <NavigateButton place={place} />
        <LogRecordButton
          label={logLabel}
          createDraft={(vehicle) => createDraft(place, vehicle, { fuel, nowMs: clock.now() })}
          onAddRecord={openEditor}
        />
        <ContactChips place={place} />
      </View>
      <Details place={place} />
      <Credits result={result} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', gap: spacing.md },
  titles: { flex: 1 },
  actions: { gap: spacing.sm, marginTop: spacing.lg },
});
