import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/notice';
import { PillButton } from '@/components/ui/pill-button';
import { catalogStore } from '@/data/pedal/catalog-store';
import { changeSettings, settingsStore } from '@/data/settings/settings-store';
import { useStore } from '@/hooks/use-store';
import { watchWrite } from '@/lib/failed-write';

import { FolderNumberDialog } from './folder-number-dialog';

const ROCK = 'rock';

/** Asked until it is answered, or until Rock's number or an imported card makes it needless. */
export function RockQuestion() {
  const { t } = useTranslation();
  const { source, folders } = useStore(catalogStore);
  const { rockConfirmed, folderNumbers } = useStore(settingsStore);
  const [correcting, setCorrecting] = useState(false);
  const rock = folders.find(({ id }) => id === ROCK);
  if (!rock || source !== 'bundled' || rockConfirmed || ROCK in folderNumbers) return null;

  return (
    <>
      <Notice
        look="info"
        icon="help-circle-outline"
        title={t('folders.rockQuestion', { number: rock.number })}
        hint={t('folders.rockHint')}>
        <PillButton
          label={t('common.yes')}
          onPress={() => void watchWrite(changeSettings({ rockConfirmed: true }))}
          style={{ flexGrow: 1 }}
        />
        <PillButton label={t('common.no')} onPress={() => setCorrecting(true)} style={{ flexGrow: 1 }} />
      </Notice>
      {correcting && <FolderNumberDialog folder={rock} onClose={() => setCorrecting(false)} />}
    </>
  );
}
