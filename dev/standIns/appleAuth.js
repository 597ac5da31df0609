import { Button } from '../../src/components/Button';
import { createFakeAppleCredential } from './appleCredential';

function SignInButton({ onPress }) {
  return <Button variant="dark" label="Sign in with Apple" onPress={onPress} />;
}

/** Signs in at once, as a user who hides their address. */
export function createAppleAuthStandIn() {
  return {
    isAvailable: async () => true,
    signIn: async ({ nonce }) => createFakeAppleCredential({ nonce }),
    SignInButton,
  };
}
