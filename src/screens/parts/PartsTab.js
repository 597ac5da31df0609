import { useNavigation } from '@react-navigation/native';
import Rotate3d from 'lucide-react-native/icons/rotate-3d';
import { useState } from 'react';

import { joinDetails } from '../../../domain/formatting/records';
import { formatSpan } from '../../../domain/formatting/reminders';
import { Card } from '../../components/Card';
import { PremiumLock } from '../../components/PremiumLock';
import { QueryState } from '../../components/QueryState';
import { ScrollBody } from '../../components/ScrollBody';
import { SectionHeader } from '../../components/SectionHeader';
import { useFormatter, useIsPremium } from '../../context/AccountContext';
import { useAddRecord } from '../../hooks/useAddRecord';
import { useParts } from '../../hooks/useReminders';
import { createCompletionDraft } from '../../services/reminders/reminders';
import { MeterRow } from './MeterRow';
import { ModelCard } from './ModelCard';
import { CONDITION_APPEARANCES, formatWear, PART_ICONS } from './partAppearance';
import { PartSheet } from './PartSheet';

const PREMIUM_BENEFITS = [
  'A 3D model of your vehicle, coloured by wear',
  'Worked out from the services that you already log',
  'Service lives that you can match to your handbook',
];

function PartRow({ part, ...rowProps }) {
  const formatter = useFormatter();
  const { key, label, wear, lastService, lifeKm, lifeMonths } = part;
  const appearance = CONDITION_APPEARANCES[part.condition];
  return (
    <MeterRow
      {...rowProps}
      icon={PART_ICONS[key]}
      tone={appearance.tone}
      title={label}
      subtitle={
        lastService
          ? joinDetails(`${formatWear(wear)} used`, formatter.formatDate(lastService.date))
          : `Lasts ${formatSpan(lifeKm, lifeMonths, formatter)}`
      }
      badgeLabel={appearance.label}
      progress={wear}
    />
  );
}

function PartConditions({ vehicle, parts }) {
  const navigation = useNavigation();
  const addRecord = useAddRecord();
  const [selectedKey, setSelectedKey] = useState(null);
  const closeSheet = () => setSelectedKey(null);

  function openScreen(routeName, params) {
    closeSheet();
    navigation.navigate(routeName, params);
  }

  function logService(reminder) {
    closeSheet();
    const partDraft = { kind: 'maintenance', partIds: [selectedKey] };
    addRecord(vehicle, reminder ? createCompletionDraft(reminder) : partDraft);
  }

  return (
    <ScrollBody>
      <ModelCard
        vehicle={vehicle}
        parts={parts}
        selectedKey={selectedKey}
        onSelectPart={setSelectedKey}
      />
      <SectionHeader title="Most worn first" value={parts.length} />
      <Card isList>
        {parts.map((part, index) => (
          <PartRow
            key={part.key}
            part={part}
            hasDivider={index > 0}
            onPress={() => setSelectedKey(part.key)}
          />
        ))}
      </Card>
      <PartSheet
        vehicle={vehicle}
        part={parts.find(({ key }) => key === selectedKey)}
        onNavigate={openScreen}
        onLogService={logService}
        onClose={closeSheet}
      />
    </ScrollBody>
  );
}

function UnlockedPartsTab({ vehicle }) {
  return (
    <QueryState query={useParts(vehicle)}>
      {(parts) => <PartConditions vehicle={vehicle} parts={parts} />}
    </QueryState>
  );
}

export function PartsTab({ vehicle }) {
  if (useIsPremium()) return <UnlockedPartsTab vehicle={vehicle} />;
  return (
    <PremiumLock
      icon={Rotate3d}
      title="See how each part is wearing"
      message="Know what needs attention before it lets you down."
      benefits={PREMIUM_BENEFITS}
    />
  );
}
