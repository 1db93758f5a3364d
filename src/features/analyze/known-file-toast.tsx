import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { Toast } from '@/components/ui/toast';
import { useStore } from '@/hooks/use-store';

import { knownTitleStore } from './analysis-run';

const SHOWN_MS = 5000;
const dismiss = () => knownTitleStore.set(null);

/** Says why a picked file opened a song that was there before. */
export function KnownFileToast() {
  const { t } = useTranslation();
  const title = useStore(knownTitleStore);
  useEffect(() => {
    if (title === null) return;
    const timer = setTimeout(dismiss, SHOWN_MS);
    return () => clearTimeout(timer);
  }, [title]);

  if (title === null) return null;
  return <Toast message={t('analyze.known', { title })} actionLabel={t('common.ok')} onAction={dismiss} />;
}
