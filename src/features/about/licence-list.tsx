import { useState } from 'react';

import { Copy } from '@/components/ui/copy';
import { ActionRow, RowDivider } from '@/components/ui/group';
import { Icon } from '@/components/ui/icon';
import { PageList } from '@/components/ui/page-list';
import { space } from '@/constants/theme';

// scripts/make-licences.ts writes it. Works under the very same text share an entry.
import licences from './licences.json';

export function LicenceList() {
  const [opened, setOpened] = useState<(typeof licences)[number] | null>(null);
  return (
    <PageList
      room={0}
      data={licences}
      extraData={opened}
      ItemSeparatorComponent={RowDivider}
      renderItem={({ item }) => (
        <>
          <ActionRow
            label={item.names.join(', ')}
            hint={item.licence}
            aria-expanded={item === opened}
            onPress={() => setOpened(item === opened ? null : item)}>
            <Icon name={item === opened ? 'chevron-up' : 'chevron-down'} tone="quiet" />
          </ActionRow>
          {item === opened &&
            item.paragraphs.map((paragraph, index) => (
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
