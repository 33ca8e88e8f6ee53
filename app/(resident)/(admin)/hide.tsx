import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { HidingForm } from '@/components/moderation/HidingForm';
import { target } from '@/domain/moderation/calls';

export default function HideScreen(): ReactElement {
  const { data } = target.safeParse(useLocalSearchParams());
  return data ? <HidingForm target={data} /> : <Redirect href="/moderation" />;
}
