import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { Panel } from '@/components/ui/panel';
import { PillButton } from '@/components/ui/pill-button';
import { corner } from '@/constants/theme';
import type { Song } from '@/data/songs/song';
import { currentRhythm } from '@/data/songs/song-rhythm';

import { Doubts } from './doubts';
import { HeardDrums } from './heard-drums';
import { RhythmSummary } from './rhythm-summary';

/** Below this width, the button fits beside the tempo only without its icon. */
const NARROW = 360;

/** What was heard or stated, with its doubts and the way to change it. */
export function RhythmPanel({ song, onCorrect }: { song: Song; onCorrect: () => void }) {
  const { t } = useTranslation();
  const narrow = useWindowDimensions().width < NARROW;
  const { analysis } = song;
  const label = t(analysis ? 'correct.open' : 'correct.edit');
  return (
    <Panel paddingVertical={12} borderRadius={corner.hero}>
      <RhythmSummary
        song={song}
        action={
          <PillButton icon={narrow ? undefined : 'options-outline'} label={label} onPress={onCorrect} />
        }
      />
      {analysis && <HeardDrums rhythm={currentRhythm(song)} />}
      {analysis && <Doubts song={song} detected={analysis.rhythm} />}
    </Panel>
  );
}
