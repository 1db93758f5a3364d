import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { BottomSheet, SheetList } from '@/components/ui/bottom-sheet';
import { Copy } from '@/components/ui/copy';
import { Touchable } from '@/components/ui/touchable';
import { colors, corner } from '@/constants/theme';
import type { SetSong } from '@/data/sets/set-songs';

const ROWS_ABOVE_CURRENT = 2;

interface JumpSheetProps {
  setSongs: readonly SetSong[];
  current: number;
  onJump: (index: number) => void;
  onClose: () => void;
}

export function JumpSheet({ setSongs, current, onJump, onClose }: JumpSheetProps) {
  const { t } = useTranslation();
  return (
    <BottomSheet tall title={t('stage.jump')} onClose={onClose}>
      <SheetList
        data={setSongs}
        initialScrollIndex={Math.max(0, current - ROWS_ABOVE_CURRENT)}
        keyExtractor={({ entry }) => entry.id}
        renderItem={({ item, index }) => (
          <Touchable
            aria-current={index === current}
            onPress={() => {
              onJump(index);
              onClose();
            }}
            style={[styles.row, index === current && styles.current]}>
            <Copy
              kind="heading"
              style={{ fontSize: 24, lineHeight: 32 }}
              tone={index === current ? 'onWash' : 'text'}
              numberOfLines={1}>
              {`${index + 1}. ${item.song.title}`}
            </Copy>
          </Touchable>
        )}
      />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 64, paddingHorizontal: 12, borderRadius: corner.row },
  current: { backgroundColor: colors.accentWash },
});
