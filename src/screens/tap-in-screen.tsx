import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Heading } from '@/components/ui/copy';
import { Page } from '@/components/ui/page';
import { TopBar } from '@/components/ui/top-bar';
import { TapInForm } from '@/features/result/tap-in-form';

/** A song without a file: one that is streamed, requested, or has no beat to find. */
export function TapInScreen({ title }: { title: string }) {
  const { t } = useTranslation();
  return (
    <Page>
      <TopBar>
        <Heading level={1} kind="heading" style={{ flex: 1 }}>
          {t('tapIn.title')}
        </Heading>
      </TopBar>
      <TapInForm
        givenTitle={title}
        onSaved={(id) => router.replace({ pathname: '/song/[id]', params: { id } })}
      />
    </Page>
  );
}
