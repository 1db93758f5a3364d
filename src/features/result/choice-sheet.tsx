import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { BottomSheet } from '@/components/ui/bottom-sheet';
import { PillButton } from '@/components/ui/pill-button';
import { TextField } from '@/components/ui/text-field';
import { forgetChoice, MAX_NOTE_LENGTH, saveNote, setPedalBpm } from '@/data/songs/choose-pattern';
import type { Song } from '@/data/songs/song';
import { useSetup } from '@/data/songs/use-setup';
import { watchWrite } from '@/lib/failed-write';

import { TempoInput } from './tempo-input';
import { useSaveOnLeaving } from './use-save-on-leaving';

/** The chosen pattern's pedal tempo, and the song's note. Every change is saved as it is made. */
export function ChoiceSheet({ song, onClose }: { song: Song; onClose: () => void }) {
  const { t } = useTranslation();
  const { name, folder, match } = useSetup(song);
  const choice = song.chosenPattern;
  const songBpm = match?.pedalBpm;
  const setTempo = (bpm: number) => watchWrite(setPedalBpm(song.id, bpm));

  return (
    <BottomSheet
      title={choice ? name : t('choice.note')}
      hint={choice ? folder : undefined}
      onClose={onClose}>
      {choice && (
        <TempoInput label={t('pattern.pedalTempo')} bpm={choice.pedalBpm} decimals={0} onChange={setTempo} />
      )}
      {choice && !!songBpm && (
        <PillButton
          look="plain"
          icon="arrow-undo"
          label={t('choice.songTempo', { bpm: songBpm })}
          disabled={songBpm === choice.pedalBpm}
          onPress={() => void setTempo(songBpm)}
        />
      )}
      <NoteField song={song} />
      {choice && (
        <PillButton
          look="plain"
          icon="close-circle-outline"
          label={t('choice.forget')}
          onPress={() => void watchWrite(forgetChoice(song.id)).then((saved) => saved && onClose())}
        />
      )}
    </BottomSheet>
  );
}

function NoteField({ song }: { song: Song }) {
  const { t } = useTranslation();
  const [draft, setDraft] = useState<string | null>(null);
  const save = () => draft !== null && void watchWrite(saveNote(song.id, draft));
  useSaveOnLeaving(save);
  return (
    <TextField
      multiline
      blurOnSubmit
      enterKeyHint="done"
      label={t('choice.note')}
      placeholder={t('choice.noteExample')}
      maxLength={MAX_NOTE_LENGTH}
      value={draft ?? song.notes}
      onChangeText={setDraft}
      onBlur={save}
      error={null}
    />
  );
}
