import { useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { SelectButton } from '@/components/forms/SelectField';
import { typeOptions } from '@/components/posts/cards';
import type { Option } from '@/components/ui/choice';
import { RadioChips } from '@/components/ui/RadioChips';
import { Segments } from '@/components/ui/Segments';
import { Sheet } from '@/components/ui/Sheet';
import { isGuest } from '@/domain/accounts/user';
import { SECTIONS } from '@/domain/postBase/basePost';
import { sectionOf, typesIn, type PostType } from '@/domain/posts/post';
import { useAccount } from '@/hooks/account/useAccount';
import { useField } from '@/hooks/forms/useField';
import { useAlertChoice } from '@/hooks/news/useAlertChoice';
import type { ComposerPart } from '@/hooks/posts/useComposer';

type Kind = PostType | 'alert';

/** One row, since the screen that opened the composer has usually chosen rightly. */
export function TypeFields({ control }: ComposerPart): ReactElement {
  const { t } = useTranslation();
  const { value: type, onChange } = useField(control, 'type');
  const { user } = useAccount();
  const forumId = useWatch({ control, name: 'forumId' });
  const [isOpen, setOpen] = useState(false);
  const alert = useAlertChoice({ control });
  const kinds: Option<Kind>[] = typeOptions(sectionOf(type));
  if (alert.isOffered && sectionOf(type) === 'feed' && !forumId) {
    kinds.push({ value: 'alert', label: t('official.alert'), icon: 'warning-outline' });
  }

  const chosen: Kind = alert.isOn ? 'alert' : type;

  function choose(kind: Kind): void {
    if (kind !== 'alert') onChange(kind);
    alert.setOn(kind === 'alert');
  }

  return (
    <>
      <SelectButton
        label={t('composer.type')}
        chosen={kinds.find(({ value }) => value === chosen)}
        isOpen={isOpen}
        onPress={() => setOpen(true)}
      />
      <Sheet visible={isOpen} title={t('composer.type')} onClose={() => setOpen(false)}>
        {!forumId && !isGuest(user) && (
          <Segments
            label={t('composer.section')}
            options={SECTIONS.map((value) => ({ value, label: t(`tabs.${value}`) }))}
            value={sectionOf(type)}
            onChange={(section) => choose(typesIn(section)[0] ?? type)}
          />
        )}
        <RadioChips
          wrap
          label={t('composer.type')}
          options={kinds}
          value={chosen}
          onChange={(kind) => {
            choose(kind);
            setOpen(false);
          }}
        />
      </Sheet>
    </>
  );
}
