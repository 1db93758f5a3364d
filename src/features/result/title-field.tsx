import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { YStack } from 'tamagui';

import { Heading } from '@/components/ui/copy';
import { Icon } from '@/components/ui/icon';
import { BareInput, FieldError } from '@/components/ui/text-field';
import { colors, corner, fonts, space } from '@/constants/theme';
import type { Song } from '@/data/songs/song';
import { renameSong } from '@/data/songs/song-store';
import { MAX_TITLE_LENGTH, titleProblem } from '@/data/songs/title';
import { watchWrite } from '@/lib/failed-write';
import { plainLine } from '@/lib/plain-text';

import { useSaveOnLeaving } from './use-save-on-leaving';

const ABOVE_AND_BELOW = 9;
const INSETS = { paddingTop: ABOVE_AND_BELOW, paddingLeft: space.xs, paddingRight: space.lg };
const LONG_TITLE = 20;

/** Saves when the player leaves the field, the screen or the app. */
export function TitleField({ song }: { song: Song }) {
  const { t } = useTranslation();
  const [draft, setDraft] = useState<string | null>(null);
  const [focused, setFocused] = useState(false);
  const text = draft ?? song.title;
  const type = text.length > LONG_TITLE ? { fontSize: 16, lineHeight: 21 } : { fontSize: 19, lineHeight: 26 };
  const problem = draft === null ? null : titleProblem(plainLine(draft));

  const save = async () => {
    if (draft === null || problem) return;
    if (await watchWrite(renameSong(song.id, draft)))
      setDraft((latest) => (latest === draft ? null : latest));
  };
  useSaveOnLeaving(save);

  return (
    <YStack flex={1}>
      <YStack justifyContent="center">
        {/* A field can neither end in an ellipsis nor, in a browser, take its text's height. This does both for it. */}
        <YStack opacity={focused ? 0 : 1} paddingBottom={ABOVE_AND_BELOW} {...INSETS}>
          <Heading
            level={1}
            kind="heading"
            numberOfLines={focused ? 5 : 2}
            style={[type, { fontVariant: [] }]}>
            {text.trim() ? text : song.title}
          </Heading>
        </YStack>
        <YStack position="absolute" right={space.xs}>
          <Icon name="create-outline" size={18} tone="quiet" />
        </YStack>
        <BareInput
          multiline
          blurOnSubmit
          enterKeyHint="done"
          aria-label={t('result.titleLabel')}
          value={text}
          onChangeText={setDraft}
          onFocus={() => setFocused(true)}
          onBlur={() => {
            setFocused(false);
            void save();
          }}
          style={[styles.input, type, !focused && styles.unseen]}
        />
      </YStack>
      <FieldError message={problem && t(`result.${problem}`, { max: MAX_TITLE_LENGTH })} />
    </YStack>
  );
}

const styles = StyleSheet.create({
  // Android takes plain `transparent` for no colour given.
  unseen: { color: colors.pageClear, overflow: 'hidden' },
  input: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    bottom: ABOVE_AND_BELOW,
    ...INSETS,
    paddingBottom: 0,
    textAlignVertical: 'top',
    borderRadius: corner.tile,
    fontFamily: fonts.heavy,
  },
});
