import { router } from 'expo-router';

export function openRoutine(id: string): void {
  router.navigate({ pathname: '/routine', params: { id } });
}
