import { Redirect } from 'expo-router';
import type { ReactElement } from 'react';

import { PlainStack } from '@/components/navigation/PlainStack';
import { moderates } from '@/domain/moderation/case';
import { useAccount } from '@/hooks/useAccount';

export default function ModeratorsOnly(): ReactElement {
  return moderates(useAccount().user) ? <PlainStack /> : <Redirect href="/village" />;
}
