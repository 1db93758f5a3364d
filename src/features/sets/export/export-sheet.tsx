import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { BottomSheet } from '@/components/ui/bottom-sheet';
import { ActionRow, Group } from '@/components/ui/group';
import { Notice } from '@/components/ui/notice';
import { colors } from '@/constants/theme';
import { csvOf } from '@/core/export/csv';
import { fileStemOf } from '@/core/export/file-stem';
import { SONGBOOKS, type Songbook } from '@/core/export/midi-commands';
import { printSheetOf } from '@/core/export/print-sheet';
import type { SetSong } from '@/data/sets/set-songs';
import { useBusy } from '@/hooks/use-busy';

import { MidiSheet } from './midi-sheet';
import { printPage } from './print-page';
import { saveCsv } from './save-csv';
import { cuesOf } from '../cue-of';
import { describeSet } from '../describe-set';

// Without it, Excel takes the file for an older encoding, and garbles every accent.
const BYTE_ORDER_MARK = '\ufeff';

interface ExportSheetProps {
  name: string;
  setSongs: readonly SetSong[];
  onClose: () => void;
}

export function ExportSheet({ name, setSongs, onClose }: ExportSheetProps) {
  const { t, i18n } = useTranslation();
  const [songbook, setSongbook] = useState<Songbook | null>(null);
  const [outcome, setOutcome] = useState<'saved' | 'notSaved' | 'notPrinted' | null>(null);
  const [busy, run] = useBusy<'print' | 'csv'>();

  async function print() {
    const heading = { name, summary: describeSet(setSongs, t), language: i18n.language };
    await printPage(printSheetOf(heading, await cuesOf(setSongs, t), t));
  }

  async function save() {
    const text = BYTE_ORDER_MARK + csvOf(await cuesOf(setSongs, t), t);
    if (await saveCsv(fileStemOf(name), text)) setOutcome('saved');
  }

  const actions = [
    { action: 'print', icon: 'print-outline', work: print, problem: 'notPrinted' },
    { action: 'csv', icon: 'grid-outline', work: save, problem: 'notSaved' },
  ] as const;

  return (
    <BottomSheet title={t('export.title')} hint={name} onClose={onClose}>
      {outcome === 'saved' && <Notice look="done" title={t('export.saved')} />}
      {outcome && outcome !== 'saved' && <Notice look="error" title={t(`export.problems.${outcome}`)} />}
      <Group>
        {actions.map(({ action, icon, work, problem }) => (
          <ActionRow
            key={action}
            icon={icon}
            label={t(`export.${action}`)}
            hint={t(`export.${action}Hint`)}
            aria-busy={busy === action}
            onPress={() => {
              setOutcome(null);
              run(action, () => work().catch(() => setOutcome(problem)));
            }}>
            {busy === action ? <ActivityIndicator aria-hidden color={colors.accent} /> : undefined}
          </ActionRow>
        ))}
        {SONGBOOKS.map((option) => (
          <ActionRow
            key={option}
            icon="code-slash-outline"
            label={t(`export.songbooks.${option}`)}
            hint={t('export.songbookHint')}
            onPress={() => setSongbook(option)}
          />
        ))}
      </Group>
      {songbook && <MidiSheet songbook={songbook} setSongs={setSongs} onClose={() => setSongbook(null)} />}
    </BottomSheet>
  );
}
