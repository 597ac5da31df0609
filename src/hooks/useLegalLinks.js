import { useAdapters } from '../context/RuntimeContext';
import { useOpenLink } from './useOpenLink';

const LABELS = { terms: 'Terms of use', privacy: 'Privacy policy' };

/** Returns `{ label, open }` for each of the operator's legal pages whose address is set. */
export function useLegalLinks() {
  const { legalUrls } = useAdapters();
  const openLink = useOpenLink();
  return Object.entries(legalUrls)
    .filter(([, url]) => url)
    .map(([name, url]) => ({ label: LABELS[name], open: () => openLink(url) }));
}
