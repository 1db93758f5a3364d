import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Page, PageScroll } from '@/components/ui/page';
import { PillButton } from '@/components/ui/pill-button';
import { StateMessage } from '@/components/ui/state-message';
import { TopBar } from '@/components/ui/top-bar';

/** Where an old or mistyped link ends. */
export function MissingScreen({ what }: { what: 'page' | 'song' | 'pattern' }) {
  const { t } = useTranslation();
  return (
    <Page>
      <TopBar />
      <PageScroll>
        <StateMessage
          level={1}
          icon="help-circle-outline"
          title={t(`missing.${what}.title`)}
          hint={t(`missing.${what}.hint`)}>
          <PillButton look="primary" label={t('missing.toSongs')} onPress={() => router.dismissTo('/')} />
        </StateMessage>
      </PageScroll>
    </Page>
  );
}
