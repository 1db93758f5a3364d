import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { XStack } from 'tamagui';

import { Copy } from '@/components/ui/copy';
import { PillButton } from '@/components/ui/pill-button';
import { colors, corner, space } from '@/constants/theme';
import type { FolderPlace } from '@/core/catalog/folder-numbers';
import { nextFolderQuestion } from '@/core/catalog/folder-questions';
import { folderPlacesStore, setFolderNumber } from '@/data/pedal/catalog-store';
import { useStore } from '@/hooks/use-store';
import { watchWrite } from '@/lib/failed-write';

import { CompareFoldersSheet } from './compare-folders-sheet';
import { describeMissingNumber } from './describe-place';
import { FolderNumberDialog } from './folder-number-dialog';

function QuestionRow({ text, answers }: { text: string; answers: [label: string, onPress: () => void][] }) {
  return (
    <XStack
      testID="folder-question"
      flexWrap="wrap"
      alignItems="center"
      justifyContent="flex-end"
      gap={space.sm}
      padding={6}
      paddingLeft={12}
      borderRadius={corner.row}
      backgroundColor={colors.amberWash}>
      <Copy kind="label" style={{ flexGrow: 1, flexShrink: 1, flexBasis: 120 }}>
        {text}
      </Copy>
      {answers.map(([label, onPress]) => (
        <PillButton key={label} look="amber" label={label} onPress={onPress} />
      ))}
    </XStack>
  );
}

/** One row that asks until every folder is accounted for. */
export function FolderQuestion() {
  const { t } = useTranslation();
  const question = nextFolderQuestion(useStore(folderPlacesStore));
  const [numbering, setNumbering] = useState<FolderPlace | null>(null);
  const [comparing, setComparing] = useState(false);

  return (
    <>
      {question?.kind === 'confirm' && (
        <QuestionRow
          text={t('folders.confirmQuestion', {
            folder: question.place.folder.name,
            number: question.place.number,
          })}
          answers={[
            [
              t('common.yes'),
              () => void watchWrite(setFolderNumber(question.place.folder.id, question.place.number)),
            ],
            [t('common.no'), () => setNumbering(question.place)],
          ]}
        />
      )}
      {question?.kind === 'displaced' && (
        <QuestionRow
          text={`${describeMissingNumber(question.place, t)} ${t('folders.whereQuestion', { folder: question.place.folder.name })}`}
          answers={[[t('folders.answer'), () => setNumbering(question.place)]]}
        />
      )}
      {question?.kind === 'compare' && (
        <QuestionRow
          text={t('folders.inDoubt', { count: question.places.length })}
          answers={[[t('folders.compare'), () => setComparing(true)]]}
        />
      )}
      {numbering && <FolderNumberDialog place={numbering} onClose={() => setNumbering(null)} />}
      {comparing && <CompareFoldersSheet onClose={() => setComparing(false)} />}
    </>
  );
}
