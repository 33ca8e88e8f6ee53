import type { ReactElement } from 'react';
import type { PostView } from '@/components/postBase/postView';
import { groupsSpokenFor } from '@/domain/groups/group';
import { isAlert, isOfficialAuthor, type NewsPost } from '@/domain/news/alert';
import { withAlertSwitched } from '@/domain/news/form';
import { mayManage } from '@/domain/postBase/basePost';
import { municipalityName } from '@/domain/regions';
import { useAccount } from '@/hooks/account/useAccount';
import { useAlertMenu } from '@/hooks/news/useAllClear';
import { i18n } from '@/lib/i18n';
import { formatMoment } from '@/lib/i18n/dates';
import { AlertFields } from './AlertFields';
import { AlertReach } from './AlertReach';
import { AllClearButton } from './AllClearButton';
import { newsCard } from './card';
import { describeAlertField } from './describeField';
import { OtherWording } from './OtherWording';

export const newsView: PostView<NewsPost> = {
  ...newsCard,
  exampleTitle: () => i18n.t('news.type.exampleTitle'),
  variant: {
    name: () => i18n.t('official.alert'),
    icon: 'warning-outline',
    isOffered: ({ groups }) => groupsSpokenFor(groups).length > 0,
    isOn: ({ alert }) => alert.isOn,
    switched: (form, isOn, user) => withAlertSwitched({ ...form, type: 'news' }, isOn, user),
  },
  Fields: AlertFields,
  warning({ alert, original, municipalityId }, { region }) {
    if (!alert.isOn || (isAlert(original) && original.alert.allClear)) return undefined;
    return i18n.t('composer.alertsEveryone', {
      municipality: municipalityName(region, municipalityId),
      moment: formatMoment(alert.endsAt, 'dayAndTime'),
    });
  },
  describeField: describeAlertField,
  Page: NewsPage,
  heading: ({ alert }) => alert && i18n.t('official.alert'),
  useMenu: useAlertMenu,
};

function NewsPage({ post }: { post: NewsPost }): ReactElement {
  const { user } = useAccount();
  return (
    <>
      <OtherWording post={post} />
      {post.alert?.allClear === false && mayManage(user, post) && isOfficialAuthor(user, post) && (
        <AllClearButton post={post} />
      )}
      {post.alert && mayManage(user, post) && <AlertReach postId={post.id} />}
    </>
  );
}
