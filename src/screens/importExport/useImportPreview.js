import { useMemo, useState } from 'react';

import { convertSource } from '../../../domain/import/convertSource';
import { planImport } from '../../../domain/import/planImport';
import { suggestTargets } from '../../../domain/import/sourceVehicles';
import { getEnergyTypes } from '../../../domain/vehicles';
import { useIsPremium, useVehicles } from '../../context/AccountContext';
import { useLocalQuery } from '../../hooks/useLocalQuery';
import { countAddableVehicles, loadExistingData } from '../../services/import/importDraft';

/** Reads what the import is compared with. It is paused while the import itself writes. */
export function useExistingData({ enabled }) {
  const vehicles = useVehicles();
  const isPremium = useIsPremium();
  const limits = vehicles.map(({ id, access }) => `${id} ${access.remainingRecordCount}`);
  return useLocalQuery(
    ['importExistingData', isPremium, ...limits],
    (account) => loadExistingData(account, vehicles, { isPremium }),
    { enabled },
  );
}

/** Holds the user's choices for `draft`, and derives the converted `rows` and the `plan` from them. */
export function useImportPreview(draft, existingData, preferredVehicleId) {
  const vehicles = useVehicles();
  const maxNewCount = countAddableVehicles(vehicles, { isPremium: useIsPremium() });
  const [answers, setAnswers] = useState(draft.answers);
  const [chosenTargets, setChosenTargets] = useState(new Map());
  const [chosenEnergyTypes, setChosenEnergyTypes] = useState(new Map());
  const [includesDuplicates, setIncludesDuplicates] = useState(false);

  const targets = useMemo(() => {
    const options = { preferredVehicleId, maxNewCount };
    const suggestedTargets = suggestTargets(draft.sourceVehicles, vehicles, options);
    return new Map([...suggestedTargets, ...chosenTargets]);
  }, [draft, vehicles, preferredVehicleId, maxNewCount, chosenTargets]);

  const energyTypes = useMemo(() => {
    const getEnergyType = ([key, target]) => {
      const fuelType = vehicles.find(({ id }) => id === target)?.fuelType ?? 'petrol';
      return [key, chosenEnergyTypes.get(key) ?? getEnergyTypes(fuelType)[0]];
    };
    return new Map([...targets].map(getEnergyType));
  }, [targets, vehicles, chosenEnergyTypes]);

  const rows = useMemo(() => {
    const getEnergyType = (key) => energyTypes.get(key);
    return convertSource(draft.source, { ...answers, getEnergyType }, draft.nowMs);
  }, [draft, answers, energyTypes]);

  const plan = useMemo(
    () =>
      existingData && planImport({ ...draft, rows }, { targets, includesDuplicates }, existingData),
    [draft, rows, targets, includesDuplicates, existingData],
  );

  return {
    answers,
    targets,
    energyTypes,
    includesDuplicates,
    maxNewCount,
    rows,
    rejectedRows: [...rows.filter(({ record }) => !record), ...draft.rejectedArchiveRows],
    plan,
    setIncludesDuplicates,
    setAnswer: (name, answer) => setAnswers({ ...answers, [name]: answer }),
    setEnergyType: (key, type) => setChosenEnergyTypes(new Map(chosenEnergyTypes).set(key, type)),
    setTarget(key, target) {
      setChosenTargets(new Map(chosenTargets).set(key, target));
      // The fuel chosen for one vehicle may not be one that the next takes.
      setChosenEnergyTypes(new Map([...chosenEnergyTypes].filter(([other]) => other !== key)));
    },
  };
}
