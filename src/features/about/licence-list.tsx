import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Copy } from '@/components/ui/copy';
import { ActionRow, RowDivider } from '@/components/ui/group';
import { Icon } from '@/components/ui/icon';
import { PageList } from '@/components/ui/page-list';
import { space } from '@/constants/theme';

// scripts/make-licences.ts writes it. Works under the very same text share an entry.
import licences from './licences.json';

type Licence = (typeof licences)[number];

/** Dozens of names would fill the screen, so a larger group's are listed above its text. */
const MOST_NAMES_IN_ROW = 2;

const isGroup = ({ names }: Licence) => names.length > MOST_NAMES_IN_ROW;

const paragraphsOf = (licence: Licence) =>
  isGroup(licence) ? [licence.names.join(', '), ...licence.paragraphs] : licence.paragraphs;

export function LicenceList() {
  const { t } = useTranslation();
  const [opened, setOpened] = useState<Licence | null>(null);
  return (
    <PageList
      room={0}
      data={licences}
      extraData={opened}
      ItemSeparatorComponent={RowDivider}
      renderItem={({ item }) => (
        <>
          <ActionRow
            label={
              isGroup(item)
                ? t('about.licences.group', { name: item.names[0], others: item.names.length - 1 })
                : item.names.join(', ')
            }
            hint={item.licence}
            aria-expanded={item === opened}
            onPress={() => setOpened(item === opened ? null : item)}>
            <Icon name={item === opened ? 'chevron-up' : 'chevron-down'} tone="quiet" />
          </ActionRow>
          {item === opened &&
            paragraphsOf(item).map((paragraph, index) => (
              <Copy
                key={index}
                kind="note"
                tone="quiet"
                style={{ paddingHorizontal: space.md, paddingBottom: space.sm }}>
                {paragraph}
              </Copy>
            ))}
        </>
      )}
    />
  );
}
