import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { colors, radii } from '../../constants/theme';
import { useFormatter } from '../../context/AccountContext';
import { LocationNameDialog } from './LocationNameDialog';

/** The two ends of a recorded trip, with the route's markers. Pressing one names it. */
export function TripEnds({ trip }) {
  const formatter = useFormatter();
  const [editedLocation, setEditedLocation] = useState(null);
  const ends = [
    {
      label: 'start',
      verb: 'Left',
      time: trip.startAt,
      location: trip.startLocation ?? trip.ends.start,
    },
    {
      label: 'destination',
      verb: 'Arrived',
      time: trip.endAt,
      location: trip.endLocation ?? trip.ends.end,
    },
  ];

  return (
    <Card isList>
      {ends.map(({ label, verb, time, location }, index) => (
        <ListRow
          key={label}
          leading={<View style={[styles.marker, index > 0 && styles.endMarker]} />}
          title={location.name ?? `Name the ${label}`}
          titleColor={location.name ? undefined : colors.primaryDark}
          subtitle={`${verb} at ${formatter.formatTime(time)}`}
          hasDivider={index > 0}
          onPress={() => setEditedLocation(location)}
        />
      ))}
      {editedLocation ? (
        <LocationNameDialog location={editedLocation} onClose={() => setEditedLocation(null)} />
      ) : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  marker: {
    width: 13,
    height: 13,
    borderWidth: 2,
    borderColor: colors.text,
    borderRadius: radii.round,
  },
  endMarker: { backgroundColor: colors.text },
});
