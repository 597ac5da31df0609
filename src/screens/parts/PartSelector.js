import Check from 'lucide-react-native/icons/check';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { getPartLabel, joinPartLabels, listPartChoices } from '../../../domain/parts/catalog';
import { Button } from '../../components/Button';
import { Chip, ChipGroup } from '../../components/Chip';
import { PressableField } from '../../components/form/PressableField';
import { Sheet } from '../../components/Sheet';
import { spacing } from '../../constants/theme';
import { PART_ICONS } from './partAppearance';

/** The field of a maintenance record that holds the keys of the parts serviced. */
export function PartSelector({ vehicle, value, confidence, onChange }) {
  const [isOpen, setIsOpen] = useState(false);
  const togglePart = (key) =>
    onChange(value.includes(key) ? value.filter((other) => other !== key) : [...value, key]);

  return (
    <>
      <PressableField
        label="Parts serviced"
        placeholder="Optional"
        text={value.length > 0 ? joinPartLabels(value, vehicle.type) : null}
        confidence={confidence}
        onPress={() => setIsOpen(true)}
      />
      <Sheet isOpen={isOpen} title="Parts serviced" onClose={() => setIsOpen(false)}>
        <ChipGroup>
          {listPartChoices(vehicle, value).map((key) => (
            <Chip
              key={key}
              label={getPartLabel(key, vehicle.type)}
              icon={value.includes(key) ? Check : PART_ICONS[key]}
              isSelected={value.includes(key)}
              onPress={() => togglePart(key)}
            />
          ))}
        </ChipGroup>
        <Button label="Done" onPress={() => setIsOpen(false)} style={styles.button} />
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  button: { marginTop: spacing.md },
});
