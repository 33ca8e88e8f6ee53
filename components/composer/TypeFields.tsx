import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { typeOptions } from '@/components/posts/views';
import type { Option } from '@/components/ui/choice';
import { ChoiceChips } from '@/components/ui/ChoiceChips';
import { Segments } from '@/components/ui/Segments';
import { SECTIONS } from '@/domain/postBase/basePost';
import { sectionOf, typesIn } from '@/domain/posts/definitions';
import type { PostType } from '@/domain/posts/post';
import { useField } from '@/hooks/forms/useField';
import { useAlertChoice } from '@/hooks/news/useAlertChoice';
import type { ComposerPart } from '@/hooks/posts/useComposer';

type Kind = PostType | 'alert';

export function TypeFields({ control }: ComposerPart): ReactElement {
  const { t } = useTranslation();
  const { value: type, onChange } = useField(control, 'type');
  const alert = useAlertChoice({ control });
  const kinds: Option<Kind>[] = typeOptions(sectionOf(type));
  if (alert.isOffered && sectionOf(type) === 'feed') {
    kinds.push({ value: 'alert', label: t('official.alert'), icon: 'warning-outline' });
  }

  function choose(kind: Kind): void {
    if (kind !== 'alert') onChange(kind);
    alert.setOn(kind === 'alert');
  }

  return (
    <>
      <Segments
        label={t('composer.section')}
        options={SECTIONS.map((value) => ({ value, label: t(`tabs.${value}`) }))}
        value={sectionOf(type)}
        onChange={(section) => choose(typesIn(section)[0] ?? type)}
      />
      <ChoiceChips
        label={t('composer.type')}
        options={kinds}
        value={alert.isOn ? 'alert' : type}
        onChange={choose}
      />
    </>
  );
}
