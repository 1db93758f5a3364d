import { router } from 'expo-router';

export const openSet = (id: string) => router.navigate({ pathname: '/set/[id]', params: { id } });

/** At the song where it was left, or else from the top. */
export const openStage = (id: string, from?: 'top') =>
  router.navigate({ pathname: '/stage/[id]', params: from ? { id, from } : { id } });
