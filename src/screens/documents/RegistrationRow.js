export function RegistrationRow({ vehicle }) {
  return null;
}
