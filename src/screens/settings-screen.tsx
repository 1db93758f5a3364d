import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Heading } from '@/components/ui/copy';
import { DOCK_ROOM } from '@/components/ui/dock';
import { ActionRow, ChoiceGroup, Group, GroupHeading } from '@/components/ui/group';
import { Page, PageScroll } from '@/components/ui/page';
import { AI_MODELS } from '@/data/settings/ai-models';
import { LANGUAGE_CHOICES } from '@/data/settings/settings';
import { changeSettings, settingsStore } from '@/data/settings/settings-store';
import { AiKeyForm } from '@/features/ai/ai-key-form';
import { BackupSection } from '@/features/backup/backup-section';
import { useStore } from '@/hooks/use-store';
import { watchWrite } from '@/lib/failed-write';

// Each in its own words, so that a player can find theirs from any other.
const LANGUAGE_NAMES = { en: 'English', es: 'Español', fr: 'Français', de: 'Deutsch' };

export function SettingsScreen() {
  const { t } = useTranslation();
  const settings = useStore(settingsStore);

  return (
    <Page>
      <PageScroll room={DOCK_ROOM}>
        <Heading level={1}>{t('settings.title')}</Heading>
        <GroupHeading>{t('settings.ai')}</GroupHeading>
        <AiKeyForm />
        <GroupHeading>{t('settings.model')}</GroupHeading>
        <ChoiceGroup
          label={t('settings.model')}
          options={AI_MODELS.map(({ id, name }) => ({ value: id, label: name }))}
          value={settings.aiModel}
          onChange={(aiModel) => void watchWrite(changeSettings({ aiModel }))}
        />
        <GroupHeading>{t('backup.title')}</GroupHeading>
        <BackupSection />
        <GroupHeading>{t('settings.language')}</GroupHeading>
        <ChoiceGroup
          label={t('settings.language')}
          options={LANGUAGE_CHOICES.map((value) => ({
            value,
            label: value === 'system' ? t('settings.systemLanguage') : LANGUAGE_NAMES[value],
          }))}
          value={settings.language}
          onChange={(language) => void watchWrite(changeSettings({ language }))}
        />
        <Group>
          <ActionRow
            role="link"
            icon="information-circle-outline"
            label={t('about.title')}
            onPress={() => router.navigate('/about')}
          />
        </Group>
      </PageScroll>
    </Page>
  );
}
