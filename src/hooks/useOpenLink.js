import { useAdapters } from '../context/RuntimeContext';
import { showToast } from '../feedback/toast';

/** Returns `openLink(url)`, which tells the user when the phone has no app for the link. */
export function useOpenLink() {
  const { linking } = useAdapters();
  return (url) =>
    linking
      .openUrl(url)
      .catch(() => showToast('No app on this phone can open that.', { isError: true }));
}
