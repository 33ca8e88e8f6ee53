import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useTypeOptions } from '@/components/posts/useTypeOptions';
import { ChoiceChips } from '@/components/ui/ChoiceChips';
import { Segments } from '@/components/ui/Segments';
import { SECTION_OF, SECTIONS, typesIn } from '@/domain/posts/post';
import type { ComposerPart } from '@/hooks/useComposer';
import { useField } from '@/hooks/useField';

export function TypeFields({ control }: ComposerPart): ReactElement {
  const { t } = useTranslation();
  const { value: type, onChange } = useField(control, 'type');
  const types = useTypeOptions(SECTION_OF[type]);
  return (
    <>
      <Segments
        label={t('composer.section')}
        options={SECTIONS.map((value) => ({ value, label: t(`tabs.${value}`) }))}
        value={SECTION_OF[type]}
        onChange={(section) => onChange(typesIn(section)[0] ?? type)}
      />
      <ChoiceChips label={t('composer.type')} options={types} value={type} onChange={onChange} />
    </>
  );
}
