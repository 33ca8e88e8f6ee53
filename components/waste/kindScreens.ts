import { router } from 'expo-router';
import type { ZoneOfGroup } from '@/domain/waste/calls';

/** `kind` lists a kind's dates, and `add` enters more. */
export function openKindScreen(
  screen: 'kind' | 'add',
  params: ZoneOfGroup & { kind?: string },
): void {
  router.navigate({ pathname: `/group/[groupId]/waste/${screen}`, params });
}
