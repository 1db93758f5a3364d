import Constants from 'expo-constants';
import { router } from 'expo-router';
import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';

import { Copy, Heading } from '@/components/ui/copy';
import { ActionRow, Group, GroupHeading, ValueRow } from '@/components/ui/group';
import { Page, PageScroll } from '@/components/ui/page';
import { Panel } from '@/components/ui/panel';
import { TopBar } from '@/components/ui/top-bar';
import { bundledCatalog } from '@/core/catalog/catalog';

export function AboutScreen() {
  const { t } = useTranslation();
  return (
    <Page>
      <TopBar>
        <Heading level={1} kind="heading" style={{ flex: 1 }}>
          {t('about.title')}
        </Heading>
      </TopBar>
      <PageScroll>
        <Group>
          <ValueRow label={Constants.expoConfig?.name ?? ''} value={Constants.expoConfig?.version ?? ''} />
        </Group>
        {(['independent', 'privacy', 'catalog', 'licences'] as const).map((topic) => (
          <Fragment key={topic}>
            <GroupHeading>{t(`about.${topic}.title`)}</GroupHeading>
            <Panel>
              <Copy>{t(`about.${topic}.text`, { total: bundledCatalog.patterns.length })}</Copy>
            </Panel>
          </Fragment>
        ))}
        <Group>
          <ActionRow
            role="link"
            icon="document-text-outline"
            label={t('about.licences.read')}
            onPress={() => router.navigate('/licences')}
          />
        </Group>
      </PageScroll>
    </Page>
  );
}
