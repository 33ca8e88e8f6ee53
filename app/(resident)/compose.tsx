import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AudienceFields } from '@/components/composer/AudienceFields';
import { AuthorField } from '@/components/composer/AuthorField';
import { ComparePosts } from '@/components/composer/ComparePosts';
import { ContentFields } from '@/components/composer/ContentFields';
import { describePostField } from '@/components/composer/describeField';
import { MoreOptions } from '@/components/composer/MoreOptions';
import { PictureFields } from '@/components/composer/PictureFields';
import { ReadersLine } from '@/components/composer/ReadersLine';
import { SubmitButton } from '@/components/composer/SubmitButton';
import { TypeFields } from '@/components/composer/TypeFields';
import { SuspensionNotice } from '@/components/moderation/SuspensionNotice';
import { viewOf } from '@/components/posts/views';
import { Screen } from '@/components/ui/Screen';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { sectionOf } from '@/domain/posts/post';
import { useComposer } from '@/hooks/posts/useComposer';
import { useComposerAddress } from '@/hooks/posts/useComposerAddress';
import { useCloseScreen } from '@/hooks/ui/useCloseScreen';
import { goBack, openSection, type ComposerParams } from '@/lib/navigation';
import { startPost } from '@/lib/outboxes/startPost';

export default function ComposerScreen(): ReactElement {
  const { t } = useTranslation();
  const closeScreen = useCloseScreen();
  const params = useLocalSearchParams<ComposerParams>();
  const [start] = useState(() => startPost(params));
  useComposerAddress(start.id, params);
  const isEdit = start.content.original !== null;
  const composer = useComposer(start, ({ type }) => {
    if (sectionOf(type) === sectionOf(start.content.type)) closeScreen();
    else openSection(sectionOf(type));
  });
  const { control, setValues, gallery, attachments, step, submit, busy } = composer;

  const { Review } = viewOf(start.content.type);
  if (step?.name === 'compare') return <ComparePosts {...step} />;
  if (step && Review) return <Review {...step} describeField={describePostField} />;
  return (
    <Screen
      title={t(isEdit ? 'composer.editPost' : 'composer.newPost')}
      onBack={goBack}
      footer={
        <>
          <ReadersLine control={control} />
          <SubmitButton control={control} busy={busy} onPress={submit} />
        </>
      }
    >
      <SuspensionNotice />
      <ScrollBody>
        {!isEdit && <TypeFields control={control} setValues={setValues} />}
        <ContentFields control={control} setValues={setValues} />
        <PictureFields {...gallery} />
        {!isEdit && <AuthorField control={control} />}
        <AudienceFields control={control} />
        <MoreOptions control={control} attachments={attachments} />
      </ScrollBody>
    </Screen>
  );
}
