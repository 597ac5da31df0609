export function AppleSignInButton({ onError }) {
  return null;
}
