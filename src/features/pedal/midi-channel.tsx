import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { XStack } from 'tamagui';

import { BottomSheet } from '@/components/ui/bottom-sheet';
import { radioGroupProps, radioProps } from '@/components/ui/choice';
import { Copy } from '@/components/ui/copy';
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
  const [choosing, setChoosing] = useState(false);

  const save = (channel: number) => {
    setChoosing(false);
    void watchWrite(changeSettings({ midiChannel: channel }));
  };

  return (
    <>
      <Group>
        <ActionRow label={t('pedal.channel')} hint={t('pedal.channelUse')} onPress={() => setChoosing(true)}>
          <XStack alignItems="center" gap={space.sm}>
            <Copy testID="midi-channel" kind="heading">
              {midiChannel}
            </Copy>
            <Icon name="create-outline" size={18} tone="quiet" />
          </XStack>
        </ActionRow>
      </Group>
      {choosing && (
        <BottomSheet
          title={t('pedal.channel')}
          hint={t('pedal.channelHint')}
          onClose={() => setChoosing(false)}>
          <XStack {...radioGroupProps(t('pedal.channel'))} flexWrap="wrap" gap={space.sm}>
            {CHANNELS.map((channel) => (
              <PillButton
                key={channel}
                look={channel === midiChannel ? 'primary' : 'plain'}
                label={String(channel)}
                style={{ flexGrow: 1, flexBasis: '20%', paddingHorizontal: 0 }}
                {...radioProps(channel === midiChannel, () => save(channel))}
              />
            ))}
          </XStack>
        </BottomSheet>
      )}
    </>
  );
}
