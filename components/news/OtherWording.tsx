import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { RichText } from '@/components/ui/RichText';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { LANGUAGE_NAMES } from '@/domain/language';
import type { NewsPost } from '@/domain/news/alert';
import { currentLanguage } from '@/lib/i18n';

/** Opens an alert's text in the language that the reader is not shown. */
export function OtherWording({ post }: { post: NewsPost }): ReactElement | null {
  const { t } = useTranslation();
  const [isOpen, setOpen] = useState(false);
  const translation = post.alert?.translation;
  if (!translation) return null;

  const readsTranslation = translation.language === currentLanguage();
  const { title, body } = readsTranslation ? post : translation;
  const label = readsTranslation
    ? t('official.showOriginal')
    : t('official.showTranslation', { name: LANGUAGE_NAMES[translation.language] });
  return (
    <>
      <Button
        variant="quiet"
        compact
        icon="language-outline"
        label={label}
        onPress={() => setOpen(true)}
      />
      <Sheet visible={isOpen} title={label} onClose={() => setOpen(false)}>
        <Text variant="strong">{title}</Text>
        {body !== '' && <RichText text={body} />}
      </Sheet>
    </>
  );
}
