import { useTranslation } from 'react-i18next';

import { Heading } from '@/components/ui/copy';
import { Page } from '@/components/ui/page';
import { TopBar } from '@/components/ui/top-bar';
import { LicenceList } from '@/features/about/licence-list';

export function LicencesScreen() {
  const { t } = useTranslation();
  return (
    <Page>
      <TopBar>
        <Heading level={1} kind="heading" style={{ flex: 1 }}>
          {t('about.licences.title')}
        </Heading>
      </TopBar>
      <LicenceList />
    </Page>
  );
}
