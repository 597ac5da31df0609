/** Drops the trunk prefix that "+33 (0)4…" shows but that must not be dialled. */
export function getPhoneUrl(phone) {
  return `tel:${phone.replace(/(\d\W*)\(0\)/, '$1').replace(/[^\d+]/g, '')}`;
}

/** Encodes the address, so that a "?" in it cannot add headers to the message. */
export function getEmailUrl(email) {
  return `mailto:${email.split('@').map(encodeURIComponent).join('@')}`;
}
