import { useForm, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { getVehicleName } from '../../../domain/vehicles';
import { ChoiceCard } from '../../components/ChoiceCard';
import { Field } from '../../components/form/Field';
import { FormScreen } from '../../components/form/FormScreen';
import { MissingScreen } from '../../components/MissingScreen';
import { spacing } from '../../constants/theme';
import { useAccount, useVehicle } from '../../context/AccountContext';
import { showToast } from '../../feedback/toast';
import { useAction } from '../../hooks/useAction';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { inviteMember } from '../../services/sharing';
import { RecipientField, setRecipientError } from './RecipientField';
import { ROLE_TEXTS } from './sharingTexts';

const MEMBER_ROLES = ['viewer', 'editor'];

export function InviteScreen({ route }) {
  const { vehicleId } = route.params;
  const account = useAccount();
  const vehicle = useVehicle(vehicleId);
  const form = useForm({ defaultValues: { email: '', role: 'viewer' } });
  const selectedRole = useWatch({ control: form.control, name: 'role' });
  const leaveScreen = useLeaveGuard(form.formState.isDirty);

  const invite = useAction(
    form.handleSubmit(async (invitation) => {
      await inviteMember(account, vehicleId, invitation);
      showToast('Invitation sent.');
      leaveScreen();
    }),
    { onError: (error) => setRecipientError(form, error) },
  );
  if (!vehicle) return <MissingScreen subject="vehicle" />;

  return (
    <FormScreen
      title="Invite someone"
      subtitle={getVehicleName(vehicle)}
      submit={invite}
      submitLabel="Send invitation"
    >
      <RecipientField
        form={form}
        label="E-mail"
        hint="They get an e-mail, and don’t need an account yet."
        autoFocus
      />
      <Field
        label="Role"
        hint="Members see the times and distances of trips in this vehicle, never their routes."
      >
        <View role="radiogroup" aria-label="Role" style={styles.roles}>
          {MEMBER_ROLES.map((role) => (
            <ChoiceCard
              key={role}
              title={ROLE_TEXTS[role].label}
              description={ROLE_TEXTS[role].description}
              isSelected={role === selectedRole}
              onPress={() => form.setValue('role', role)}
            />
          ))}
        </View>
      </Field>
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  roles: { gap: spacing.sm },
});
