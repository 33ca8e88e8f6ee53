import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { confirm } from '@/lib/stores/dialog';

/** Asks before a screen with unsaved changes is left. Call `lift` once they are saved. */
export function useLeaveGuard(hasChanges: boolean): { lift: () => void } {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isLifted = useRef(false);

  usePreventRemove(hasChanges, async ({ data }) => {
    const question = {
      title: t('unsaved.question'),
      message: t('unsaved.warning'),
      confirmLabel: t('unsaved.discard'),
      destructive: true,
    };
    if (isLifted.current || (await confirm(question))) navigation.dispatch(data.action);
  });

  return {
    lift() {
      isLifted.current = true;
    },
  };
}
