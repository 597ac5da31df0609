import { useAdapters } from '../context/RuntimeContext';
import { useOpenLink } from './useOpenLink';

/** Returns the operator's terms and privacy policy, each as `{ label, open }`. */
export function useLegalLinks() {
  const { legalUrls } = useAdapters();
  const openLink = useOpenLink();
  return [
    { label: 'Terms of use', open: () => openLink(legalUrls.terms) },
    { label: 'Privacy policy', open: () => openLink(legalUrls.privacy) },
  ];
}
