import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { typeOptions } from '@/components/posts/looks';
import type { Option } from '@/components/ui/choice';
import { ChoiceChips } from '@/components/ui/ChoiceChips';
import { Segments } from '@/components/ui/Segments';
import { SECTION_OF, SECTIONS, typesIn, type PostType } from '@/domain/posts/post';
import { useField } from '@/hooks/forms/useField';
import type { ComposerPart } from '@/hooks/posts/useComposer';
import { useAlertChoice } from './useAlertChoice';

type Kind = PostType | 'alert';

export function TypeFields({ control }: ComposerPart): ReactElement {
  const { t } = useTranslation();
  const { value: type, onChange } = useField(control, 'type');
  const alert = useAlertChoice({ control });
  const kinds: Option<Kind>[] = typeOptions(SECTION_OF[type]);
  if (alert.isOffered && SECTION_OF[type] === 'feed') {
    kinds.push({ value: 'alert', label: t('official.alert'), icon: 'warning-outline' });
  }

  function choose(kind: Kind): void {
    onChange(kind === 'alert' ? 'news' : kind);
    alert.setOn(kind === 'alert');
  }

  return (
    <>
      <Segments
        label={t('composer.section')}
        options={SECTIONS.map((value) => ({ value, label: t(`tabs.${value}`) }))}
        value={SECTION_OF[type]}
        onChange={(section) => choose(typesIn(section)[0] ?? type)}
      />
      <ChoiceChips
        label={t('composer.type')}
        options={kinds}
        value={type === 'news' && alert.isOn ? 'alert' : type}
        onChange={choose}
      />
    </>
  );
}
