import { router } from 'expo-router';

export const openSet = (id: string) => router.navigate({ pathname: '/set/[id]', params: { id } });
