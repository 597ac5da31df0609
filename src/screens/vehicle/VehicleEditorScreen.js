import ScanLine from 'lucide-react-native/icons/scan-line';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import { Button } from '../../components/Button';
import { FormScreen } from '../../components/form/FormScreen';
import { setFormValues } from '../../components/form/setFormValues';
import { VehicleBackdrop } from '../../components/vehicle/VehicleBackdrop';
import { useAccount, useUser, useVehicle } from '../../context/AccountContext';
import { createResolver } from '../../formatting/inputs';
import { useAction } from '../../hooks/useAction';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { useScanResult } from '../../hooks/useScanResult';
import { saveVehicle } from '../../services/vehicles';
import { ScanSummary } from '../documents/ScanSummary';
import { VehiclePhotoField } from '../documents/VehiclePhotoField';
import { VehicleFields } from './VehicleFields';
import {
  createVehicleFormValues,
  describeReplacedValues,
  getScannedFormValues,
  parseVehicleFields,
} from './vehicleForm';

function PhotoField({ form }) {
  const [type, photoDocId, photoFile] = useWatch({
    control: form.control,
    name: ['type', 'photoDocId', 'photoFile'],
  });
  return (
    <VehiclePhotoField
      documentId={photoDocId}
      file={photoFile}
      fallback={<VehicleBackdrop type={type} />}
      onPick={(file) => setFormValues(form, { photoFile: file })}
      onRemove={() => setFormValues(form, { photoFile: null, photoDocId: null })}
    />
  );
}

/** Params: `vehicleId` to edit that vehicle, and `scan` when it is the Review form of a scan. */
export function VehicleEditorScreen({ navigation, route }) {
  const { vehicleId, scan } = route.params ?? {};
  const account = useAccount();
  const { units } = useUser();
  const [original] = useState(useVehicle(vehicleId));
  const form = useForm({
    defaultValues: createVehicleFormValues(original, units),
    resolver: createResolver((formValues) => parseVehicleFields(formValues, { original, units })),
  });
  const leaveScreen = useLeaveGuard(form.formState.isDirty);
  useScanResult(scan, () => setFormValues(form, getScannedFormValues(scan, form.getValues())));

  const save = useAction(
    form.handleSubmit(async ({ photoFile, registrationFile, ...values }) => {
      await saveVehicle(account, { original, values, photoFile, registrationFile });
      account.adapters.haptics.signalSuccess();
      leaveScreen();
    }),
  );

  const openScan = () =>
    navigation.navigate('Scan', { target: 'registration', vehicleId, returnTo: route.name });
  const title = original ? 'Edit vehicle' : 'Add vehicle';

  return (
    <FormScreen
      title={scan ? 'Review' : title}
      subtitle={scan && title}
      actions={[scan && { icon: ScanLine, label: 'Scan again', onPress: openScan }]}
      submit={save}
    >
      {scan ? <ScanSummary scan={scan} /> : <PhotoField form={form} />}
      {scan ? null : (
        <Button
          variant="secondary"
          isCompact
          icon={ScanLine}
          label="Scan registration"
          onPress={openScan}
        />
      )}
      <VehicleFields
        form={form}
        isNew={!original}
        confidences={scan?.confidences}
        hints={scan && original && describeReplacedValues(scan, original)}
      />
      {scan ? <PhotoField form={form} /> : null}
    </FormScreen>
  );
}
