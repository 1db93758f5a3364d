import type { TFunction } from 'i18next';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { YStack } from 'tamagui';

import { BarDrawing } from '@/components/pattern/bar-drawing';
import { songPicture } from '@/components/pattern/drum-picture';
import { space } from '@/constants/theme';
import type { DrumPart } from '@/core/music/drum-part';
import type { SongDescription } from '@/core/ranking/types';

import { SectionStepper, SectionTimeline, type Stretch } from './section-timeline';

const LOOP_LETTERS = 'ABC';
const DRIVING = 0.5;

function stretchesOf({ sections, accompaniment, drive }: DrumPart, t: TFunction): Stretch[] {
  const rest = t(accompaniment ? `sections.${drive < DRIVING ? 'soft' : 'driving'}` : 'sections.rest');
  return sections.map(({ loop, ...times }) => {
    if (loop === null) return { ...times, kind: null, mark: '–', name: rest };
    const letter = LOOP_LETTERS[loop];
    return { ...times, kind: loop, mark: letter, name: t('sections.beat', { letter }) };
  });
}

/** The song's sections, and the drums of the one that is tapped. An older analysis has one bar and no sections. */
export function HeardDrums({ rhythm }: { rhythm: SongDescription }) {
  const { t } = useTranslation();
  const [tapped, setTapped] = useState<number | null>(null);
  const { drumPart } = rhythm;
  if (!drumPart?.sections.length)
    return <BarDrawing label={t('bar.heard')} picture={songPicture(rhythm, 0)} />;

  const stretches = stretchesOf(drumPart, t);
  const chosen = tapped !== null && tapped < stretches.length ? tapped : null;
  return (
    <YStack gap={space.xs}>
      <SectionTimeline
        stretches={stretches}
        chosen={chosen}
        onChoose={(index) => setTapped(index === chosen ? null : index)}
      />
      {chosen !== null && (
        <YStack paddingBottom={space.sm}>
          <SectionStepper stretches={stretches} chosen={chosen} onChoose={setTapped} />
          <BarDrawing
            label={t(drumPart.accompaniment ? 'bar.accompaniment' : 'bar.heard')}
            blankLabel={t('sections.rest')}
            picture={songPicture(rhythm, chosen)}
          />
        </YStack>
      )}
    </YStack>
  );
}
