import { useTranslation } from 'react-i18next';

import { useStore } from '@/hooks/use-store';
import { failedWriteStore } from '@/lib/failed-write';
import { createStore } from '@/lib/store';

import { Toast } from './toast';

/** The ids of the dialogs and sheets that cover the screen, the topmost last. */
export const openCovers = createStore<readonly string[]>([]);

/** Word of a change that was not stored. It shows on the topmost cover, or on the screen when there is none. */
export function NotSavedToast({ coverId }: { coverId?: string }) {
  const { t } = useTranslation();
  const writeFailed = useStore(failedWriteStore);
  const onTop = useStore(openCovers).at(-1) === coverId;
  if (!writeFailed || !onTop) return null;
  return (
    <Toast
      icon="warning-outline"
      message={t('common.notSaved')}
      actionLabel={t('common.ok')}
      onAction={() => failedWriteStore.set(false)}
    />
  );
}
