import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { XStack } from 'tamagui';

import { radioGroupProps, radioProps } from '@/components/ui/choice';
import { Copy } from '@/components/ui/copy';
import { Dialog } from '@/components/ui/dialog';
import { ActionRow, Group } from '@/components/ui/group';
import { Icon } from '@/components/ui/icon';
import { PillButton } from '@/components/ui/pill-button';
import { space } from '@/constants/theme';
import { MIDI_CHANNELS } from '@/data/settings/settings';
import { changeSettings, settingsStore } from '@/data/settings/settings-store';
import { useStore } from '@/hooks/use-store';
import { watchWrite } from '@/lib/failed-write';

const CHANNELS = Array.from({ length: MIDI_CHANNELS }, (_, index) => index + 1);

export function MidiChannel() {
  const { t } = useTranslation();
  const { midiChannel } = useStore(settingsStore);
  const [picked, setPicked] = useState<number | null>(null);

  const save = (channel: number) => {
    setPicked(null);
    void watchWrite(changeSettings({ midiChannel: channel }));
  };

  return (
    <>
      <Group>
        <ActionRow
          label={t('pedal.channel')}
          hint={t('pedal.channelUse')}
          onPress={() => setPicked(midiChannel)}>
          <XStack alignItems="center" gap={space.sm}>
            <Copy testID="midi-channel" kind="heading">
              {midiChannel}
            </Copy>
            <Icon name="create-outline" size={18} tone="quiet" />
          </XStack>
        </ActionRow>
      </Group>
      {picked !== null && (
        <Dialog
          title={t('pedal.channel')}
          hint={t('pedal.channelHint')}
          confirmLabel={t('common.save')}
          onConfirm={() => save(picked)}
          onCancel={() => setPicked(null)}>
          <XStack {...radioGroupProps(t('pedal.channel'))} flexWrap="wrap" gap={space.sm}>
            {CHANNELS.map((channel) => (
              <PillButton
                key={channel}
                look={channel === picked ? 'primary' : 'plain'}
                label={String(channel)}
                style={{ flexGrow: 1, flexBasis: '20%', paddingHorizontal: 0 }}
                {...radioProps(channel === picked, () => setPicked(channel))}
              />
            ))}
          </XStack>
        </Dialog>
      )}
    </>
  );
}
