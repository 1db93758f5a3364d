import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Page, PageScroll } from './ui/page';
import { PillButton } from './ui/pill-button';
import { StateMessage } from './ui/state-message';
import { TopBar } from './ui/top-bar';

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
