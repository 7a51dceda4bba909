import { useServices } from '@/lib/ServicesContext';

import { showError, showToast } from '../components/overlays/toast';
import { strings } from '../strings';

/** Copies text, and confirms it with a toast that names `label`. */
export function useCopy(): (label: string, text: string) => void {
  const { system } = useServices();
  return (label, text) => {
    system.copyText(text).then(() => showToast(strings.copied(label)), showError);
  };
}
