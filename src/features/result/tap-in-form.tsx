import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { YStack } from 'tamagui';

import { Copy } from '@/components/ui/copy';
import { Dialog } from '@/components/ui/dialog';
import { PageScroll } from '@/components/ui/page';
import { PillButton } from '@/components/ui/pill-button';
import { TextField } from '@/components/ui/text-field';
import { space } from '@/constants/theme';
import { tappedSong } from '@/data/songs/new-song';
import { saveSong } from '@/data/songs/song-store';
import { restated, USUAL_STYLE } from '@/data/songs/stated-rhythm';
import { MAX_TITLE_LENGTH, titleProblem } from '@/data/songs/title';
import { useBusy } from '@/hooks/use-busy';
import { watchWrite } from '@/lib/failed-write';
import { plainLine } from '@/lib/plain-text';

import { StatedChoices } from './stated-choices';
import { TempoInput } from './tempo-input';
import { useLeaveGuard } from './use-leave-guard';

interface TapInFormProps {
  givenTitle: string;
  onSaved: (songId: string) => void;
}

export function TapInForm({ givenTitle, onSaved }: TapInFormProps) {
  const { t } = useTranslation();
  const [title, setTitle] = useState(givenTitle);
  const [bpm, setBpm] = useState<number | null>(null);
  const [style, setStyle] = useState(USUAL_STYLE);
  const [tried, setTried] = useState(false);
  const [busy, run] = useBusy<'save'>();
  const guard = useLeaveGuard(title !== givenTitle || bpm !== null);
  const problem = titleProblem(plainLine(title));

  const save = async () => {
    setTried(true);
    if (problem || bpm === null) return;
    const song = tappedSong(title, { ...style, bpm });
    if (!(await watchWrite(saveSong(song)))) return;
    guard.lift();
    onSaved(song.id);
  };

  return (
    <>
      <PageScroll>
        <Copy tone="quiet">{t('tapIn.hint')}</Copy>
        <TextField
          label={t('result.titleLabel')}
          value={title}
          enterKeyHint="done"
          autoCapitalize="words"
          onChangeText={setTitle}
          error={
            problem && (tried || title !== '') ? t(`result.${problem}`, { max: MAX_TITLE_LENGTH }) : null
          }
        />
        <TempoInput
          label={t(`tempo.labels.${style.beatUnit}`)}
          bpm={bpm}
          decimals={1}
          demanded={tried}
          onChange={setBpm}
          onType={setBpm}
        />
        <StatedChoices rhythm={style} onChange={(change) => setStyle(restated(style, change))} />
        <YStack paddingTop={space.sm}>
          <PillButton
            look="primary"
            busy={busy !== null}
            label={t('tapIn.save')}
            onPress={() => run('save', save)}
          />
        </YStack>
      </PageScroll>
      {guard.asking && (
        <Dialog
          destructive
          title={t('tapIn.discardQuestion')}
          hint={t('tapIn.discardHint')}
          confirmLabel={t('common.discard')}
          onConfirm={guard.leave}
          onCancel={guard.stay}
        />
      )}
    </>
  );
}
