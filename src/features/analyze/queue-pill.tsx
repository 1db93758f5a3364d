import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { Copy } from '@/components/ui/copy';
import { Icon } from '@/components/ui/icon';
import { Touchable } from '@/components/ui/touchable';
import { colors, corner, floatShadow, size } from '@/constants/theme';

import { queueOpenStore } from './file-queue';
import { useQueue } from './use-queue';

export function QueuePill() {
  const { t } = useTranslation();
  const { counts, summary } = useQueue();
  const { total, pending, ready, finished, missed } = counts;
  if (total === 0) return null;
  return (
    <Touchable
      aria-label={`${t('queue.title')}: ${summary}`}
      onPress={() => queueOpenStore.set(true)}
      style={styles.pill}>
      {pending > 0 ? (
        <ActivityIndicator aria-hidden color={colors.accent} />
      ) : (
        <Icon
          name={missed > 0 ? 'alert-circle' : 'checkmark-circle'}
          tone={missed > 0 ? 'amber' : 'accent'}
        />
      )}
      <Copy kind="label">{`${pending > 0 ? finished + 1 : ready}/${total}`}</Copy>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: size.pill,
    paddingHorizontal: 12,
    borderRadius: corner.pill,
    backgroundColor: colors.panel,
    boxShadow: floatShadow,
  },
});
