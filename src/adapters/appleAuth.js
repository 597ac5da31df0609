import {
  AppleAuthenticationButton,
  AppleAuthenticationButtonStyle,
  AppleAuthenticationButtonType,
  AppleAuthenticationScope,
  isAvailableAsync,
  signInAsync,
} from 'expo-apple-authentication';

/** Apple's guidelines require its own button. `style` must give it a height. */
function SignInButton({ cornerRadius, style, onPress }) {
  return (
    <AppleAuthenticationButton
      buttonType={AppleAuthenticationButtonType.SIGN_IN}
      buttonStyle={AppleAuthenticationButtonStyle.BLACK}
      cornerRadius={cornerRadius}
      style={style}
      onPress={onPress}
    />
  );
}

/**
 * Resolves to `{ identityToken, authorizationCode, fullName }`, or to null when the user cancels.
 * Apple supplies the name at the first sign-in only; `fullName` is otherwise empty.
 */
async function signIn({ nonce }) {
  try {
    const { identityToken, authorizationCode, fullName } = await signInAsync({
      nonce,
      requestedScopes: [AppleAuthenticationScope.FULL_NAME, AppleAuthenticationScope.EMAIL],
    });
    const names = [fullName?.givenName, fullName?.familyName].filter(Boolean);
    return { identityToken, authorizationCode, fullName: names.join(' ') };
  } catch (error) {
    if (error.code === 'ERR_REQUEST_CANCELED') return null;
    throw error;
  }
}

export function createAppleAuthAdapter() {
  return { isAvailable: () => isAvailableAsync(), signIn, SignInButton };
}
