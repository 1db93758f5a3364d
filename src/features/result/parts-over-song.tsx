import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { XStack } from 'tamagui';

import { BarDrawing, HitMark } from '@/components/pattern/bar-drawing';
import { describeParts } from '@/components/pattern/describe-reasons';
import { mainSection, songPicture, withPart } from '@/components/pattern/drum-picture';
import { CapsuleSwitcher } from '@/components/ui/capsule-switcher';
import { Copy } from '@/components/ui/copy';
import { Panel } from '@/components/ui/panel';
import { space } from '@/constants/theme';
import { patternParts } from '@/core/catalog/parts/pattern-parts';
import type { KnownPattern } from '@/core/catalog/types';
import type { RankItem, SongDescription } from '@/core/ranking/types';

import { SectionStepper, SectionTimeline } from './section-timeline';

/** A section of the song and a part of the pattern. What is left out follows from the ranking. */
export interface Place {
  readonly section?: number;
  readonly part?: number;
}

interface PartsOverSongProps {
  rhythm: SongDescription;
  pattern: KnownPattern;
  match: RankItem;
  place: Place;
  onMove: (place: Place) => void;
  renderPlayhead: (beats: number) => ReactNode;
}

/** Which part to play when, and each part drawn over the song's own drums. */
export function PartsOverSong({ rhythm, pattern, match, place, onMove, renderPlayhead }: PartsOverSongProps) {
  const { t } = useTranslation();
  const { partCues, speed } = match;
  const parts = patternParts(pattern);
  const wanted = place.section;
  const section = wanted !== undefined && partCues[wanted] ? wanted : mainSection(rhythm);
  const number = place.part ?? partCues[section]?.part;
  const part = parts.find((one) => one.number === number) ?? parts[0];
  const picture = withPart(songPicture(rhythm, section), rhythm, part, speed);
  const layers = picture.lanes.some(({ song }) => song.length > 0) ? (['song', 'pattern'] as const) : [];
  const advice = describeParts(partCues, t);

  const timeline = {
    stretches: partCues.map((cue) => ({
      ...cue,
      kind: cue.part && cue.part - 1,
      mark: String(cue.part ?? '–'),
      name: cue.part === null ? t('sections.rest') : t('pattern.part', { part: cue.part }),
    })),
    chosen: section,
    onChoose: (index: number) => onMove({ section: index, part: undefined }),
  };

  return (
    <Panel>
      {advice && (
        <Copy testID="part-advice" kind="strong">
          {advice}
        </Copy>
      )}
      {partCues.length > 1 && (
        <>
          <SectionTimeline {...timeline} />
          <SectionStepper {...timeline} />
        </>
      )}
      <BarDrawing label={t('bar.overlay')} picture={picture} renderPlayhead={renderPlayhead} />
      <XStack flexWrap="wrap" justifyContent="center" columnGap={space.lg}>
        {layers.map((layer) => (
          <XStack key={layer} alignItems="center" gap={space.sm}>
            <HitMark ring={layer === 'pattern'} diameter={14} />
            <Copy kind="note" tone="quiet">
              {t(`bar.${layer}`)}
            </Copy>
          </XStack>
        ))}
      </XStack>
      {parts.length > 1 && (
        <CapsuleSwitcher
          label={t('pattern.partShown')}
          options={parts.map((one) => ({
            value: String(one.number),
            label: t('pattern.part', { part: one.number }),
          }))}
          value={String(part.number)}
          onChange={(value) => onMove({ section, part: Number(value) })}
        />
      )}
    </Panel>
  );
}
