import Gauge from 'lucide-react-native/icons/gauge';
import { StyleSheet, View } from 'react-native';

import { assessFill, hasOtherEnergyType } from '../../../domain/fillAssessment';
import { ENERGY_TYPE_LABELS } from '../../../domain/records';
import { getEnergyTypes } from '../../../domain/vehicles';
import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { Chip, ChipGroup } from '../../components/Chip';
import { SwitchRow } from '../../components/SwitchRow';
import { spacing, tones } from '../../constants/theme';
import { useFormatter } from '../../context/AccountContext';
import { getEnergyWording } from '../../formatting/energyWording';
import { useEconomySummaries } from '../../hooks/useEconomy';
import { useLocalQuery } from '../../hooks/useLocalQuery';
import { useRecentRecords } from '../../hooks/useRecentRecords';
import { listNeighbourFills } from '../../services/economy';
import { OdometerField, RecordDateField, VendorField } from './commonFields';
import { FigureFields } from './FigureFields';
import { ChargerChips } from './ShortcutChips';

function EnergyTypeChips({ editor: { vehicle, formValues, setValues } }) {
  const energyTypes = [...new Set([...getEnergyTypes(vehicle.fuelType), formValues.energyType])];
  if (energyTypes.length === 1) return null;
  return (
    <ChipGroup>
      {energyTypes.map((energyType) => (
        <Chip
          key={energyType}
          label={ENERGY_TYPE_LABELS[energyType]}
          isSelected={energyType === formValues.energyType}
          onPress={() => setValues({ energyType })}
        />
      ))}
    </ChipGroup>
  );
}

function EconomyPreview({ vehicle, assessment: { interval, anomaly }, wording }) {
  const formatter = useFormatter();
  const summaries = useEconomySummaries(vehicle.id);
  const recentFills = useRecentRecords(vehicle.id, 'fuel');
  const { economy, energyType } = interval;
  const average = summaries?.find((summary) => summary.energyType === energyType)?.average;
  const tone = anomaly && !hasOtherEnergyType(recentFills, energyType) ? 'warning' : 'info';
  return (
    <Banner icon={Gauge} tone={tone}>
      <AppText variant="label" color={tones[tone].text}>
        {formatter.formatEconomy(economy, energyType)}
      </AppText>
      {` on this ${wording.tank}.`}
      {average ? ` Your average is ${formatter.formatEconomyValue(average, energyType)}.` : ''}
    </Banner>
  );
}

export function FuelFields({ editor }) {
  const { formValues, setValues, record, vehicle, original, shouldFocus } = editor;
  const { energyType, date, entryOrder } = formValues;
  const formatter = useFormatter();
  const wording = getEnergyWording(energyType);
  const { data: neighbourFills = [] } = useLocalQuery(
    ['neighbourFills', vehicle.id, energyType, date],
    (account) => listNeighbourFills(account, vehicle.id, { energyType, date }),
  );
  const assessment = assessFill(record, neighbourFills);
  const distanceHint =
    assessment.distanceKm &&
    `${formatter.formatDistance(assessment.distanceKm)} since your last ${wording.fill}`;

  return (
    <>
      <EnergyTypeChips editor={editor} />
      <OdometerField
        editor={editor}
        hint={distanceHint}
        nextName={entryOrder.at(-1) === 'amount' ? 'quantity' : 'amount'}
        autoFocus={shouldFocus}
      />
      <FigureFields editor={editor} />
      {energyType === 'electricity' && !original ? <ChargerChips editor={editor} /> : null}
      {assessment.interval ? (
        <EconomyPreview vehicle={vehicle} assessment={assessment} wording={wording} />
      ) : null}
      <View style={styles.switches}>
        <SwitchRow
          title={wording.fullLabel}
          subtitle={wording.fullHint}
          value={formValues.fullTank}
          onChange={(fullTank) => setValues({ fullTank })}
        />
        <SwitchRow
          title={`I missed a ${wording.fill} before this one`}
          value={formValues.missedFill}
          hasDivider
          onChange={(missedFill) => setValues({ missedFill })}
        />
      </View>
      <RecordDateField editor={editor} />
      <VendorField editor={editor} label={wording.vendorLabel} />
    </>
  );
}

const styles = StyleSheet.create({
  switches: { marginVertical: -spacing.sm },
});
