import { StyleSheet, View } from 'react-native';

import { SPECIALTY_LABELS } from '../../../../domain/map/professions';
import { DetailRows } from '../../../components/DetailRows';
import { spacing } from '../../../constants/theme';
import { formatOpeningHours } from '../../../formatting/places';
import { LabelSection } from './DetailSection';

const MOBILE_SERVICE_TEXTS = { true: 'Comes to you', false: 'Not offered', null: 'Not stated' };

export function ProfessionalDetails({ place }) {
  const rows = [
    { label: 'Services', value: place.services.join('\n') },
    { label: 'Mobile service', value: MOBILE_SERVICE_TEXTS[place.mobileService] },
    { label: 'Hours', value: formatOpeningHours(place) },
    { label: 'Phone', value: place.phone },
    { label: 'E-mail', value: place.email },
  ];
  return (
    <>
      <LabelSection
        title="Specialties"
        tone="maintenance"
        labels={place.specialties.map((specialty) => SPECIALTY_LABELS[specialty])}
      />
      <View style={styles.rows}>
        <DetailRows rows={rows} hasTopDivider />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  rows: { marginTop: spacing.lg },
});
