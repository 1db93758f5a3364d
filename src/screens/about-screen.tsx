import Constants from 'expo-constants';
import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';

import { Copy, Heading } from '@/components/ui/copy';
import { Group, GroupHeading, Row, ValueRow } from '@/components/ui/group';
import { Page, PageScroll } from '@/components/ui/page';
import { Panel } from '@/components/ui/panel';
import { TopBar } from '@/components/ui/top-bar';
import { bundledCatalog } from '@/core/catalog/catalog';

const LICENCES = {
  'GNU LGPL 2.1+': 'FFmpeg',
  'SIL Open Font License 1.1': 'Manrope',
  'Apache 2.0': 'idb-keyval',
  'MIT-0': 'miniaudio',
  MIT: 'React, React Native, React Native for Web, Hermes, Expo, Tamagui, FlashList, Ionicons, Reanimated, Worklets, Gesture Handler, Screens, Safe Area Context, React Native Audio API, React Native Cloud Storage, Async Storage, NetInfo, i18next, axios, zod, fft.js, decode-aiff, decode-wav',
};

export function AboutScreen() {
  const { t } = useTranslation();
  return (
    <Page>
      <TopBar>
        <Heading level={1} kind="heading" flex={1}>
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
          {Object.entries(LICENCES).map(([licence, works]) => (
            <Row key={licence} label={licence} hint={works} />
          ))}
        </Group>
      </PageScroll>
    </Page>
  );
}
