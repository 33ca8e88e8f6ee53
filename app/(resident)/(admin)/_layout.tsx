import { Redirect } from 'expo-router';
import type { ReactElement } from 'react';
import { PlainStack } from '@/components/navigation/PlainStack';
import { moderates } from '@/domain/moderation/case';
import { useAccount } from '@/hooks/account/useAccount';

export default function ModeratorsOnly(): ReactElement {
  return moderates(useAccount().user) ? <PlainStack /> : <Redirect href="/village" />;
}
