import { useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { SelectButton } from '@/components/forms/SelectField';
import type { Variant } from '@/components/postBase/postView';
import { typeOptions } from '@/components/posts/cards';
import { viewOf } from '@/components/posts/views';
import type { Option } from '@/components/ui/choice';
import { RadioChips } from '@/components/ui/RadioChips';
import { Segments } from '@/components/ui/Segments';
import { Sheet } from '@/components/ui/Sheet';
import { isGuest, type User } from '@/domain/accounts/user';
import { SECTIONS, type Section } from '@/domain/postBase/basePost';
import { sectionOf, typesIn, type PostType } from '@/domain/posts/post';
import { useAccount } from '@/hooks/account/useAccount';
import type { PresettingPart } from '@/hooks/posts/useComposer';

type Kind = PostType | Variant;

function variantOptions(section: Section, user: User): Option<Kind>[] {
  return typesIn(section)
    .flatMap((type) => viewOf(type).variant ?? [])
    .filter((variant) => variant.isOffered(user))
    .map((variant) => ({ value: variant, label: variant.name(), icon: variant.icon }));
}

/** One row, since the screen that opened the composer has usually chosen rightly. */
export function TypeFields({ control, setValues }: PresettingPart): ReactElement {
  const { t } = useTranslation();
  const { user } = useAccount();
  const [type, forumId] = useWatch({ control, name: ['type', 'forumId'] });
  const isVariant = useWatch({ control, compute: (form) => viewOf(form.type).variant?.isOn(form) });
  const [isOpen, setOpen] = useState(false);
  const { variant } = viewOf(type);
  const section = sectionOf(type);
  const kinds: Option<Kind>[] = [
    ...typeOptions(section),
    ...(forumId ? [] : variantOptions(section, user)),
  ];
  const chosen = variant && isVariant ? variant : type;

  function choose(kind: Kind): void {
    if (kind === chosen) return;
    setValues((form) => {
      const plain = variant?.switched(form, false, user) ?? form;
      return typeof kind === 'string' ? { ...plain, type: kind } : kind.switched(plain, true, user);
    });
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
            value={section}
            onChange={(other) => choose(typesIn(other)[0] ?? type)}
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
