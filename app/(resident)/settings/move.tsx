import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { HomeFields } from '@/components/onboarding/HomeFields';
import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { Text } from '@/components/ui/Text';
import { homeInput } from '@/domain/rights/calls';
import { useHomeCheck } from '@/hooks/useHomeCheck';
import { useServerForm } from '@/hooks/useServerForm';
import { moveHome } from '@/lib/api/rights';
import { goBack } from '@/lib/navigation';
import { confirm } from '@/lib/stores/dialog';
import { showToast } from '@/lib/stores/toast';

export default function MoveScreen(): ReactElement {
  const { t } = useTranslation();
  const { candidates, check } = useHomeCheck();
  const form = useServerForm(homeInput, { postalCode: '', municipalityId: null }, async (home) => {
    const { name } = await check(home);
    const isSure = await confirm({
      title: t('rights.move.question', { name }),
      message: t('rights.move.hint'),
      confirmLabel: t('rights.move.confirm'),
    });
    if (!isSure) return;
    await moveHome(home);
    showToast(t('rights.move.done', { name }), 'success');
    goBack();
  });

  return (
    <Screen
      title={t('rights.move.title')}
      onBack={goBack}
      footer={<Button label={t('onboarding.next')} busy={form.busy} onPress={form.submit} />}
    >
      <ScrollBody>
        <Text tone="quiet">{t('onboarding.home.hint')}</Text>
        <HomeFields form={form} candidates={candidates} />
      </ScrollBody>
    </Screen>
  );
}
