import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { WithGroup } from '@/components/groups/WithGroup';
import { PostList } from '@/components/posts/PostList';
import { FilterChips } from '@/components/ui/FilterChips';
import { Screen } from '@/components/ui/Screen';
import { UNLISTED_PHASES, type Phase } from '@/domain/postBase/schedule';
import { unlistedPostsSource } from '@/lib/api/schedule';
import { goBack } from '@/lib/navigation';

export default function ScheduledPostsScreen(): ReactElement {
  const { t } = useTranslation();
  const [phase, setPhase] = useState<Phase>('scheduled');
  return (
    <WithGroup needs="postAsGroup">
      {(group) => (
        <Screen title={t('schedule.title')} subtitle={group.name} onBack={goBack}>
          <FilterChips<Phase>
            label={t('posts.filter')}
            options={UNLISTED_PHASES.map((value) => ({ value, label: t(`schedule.${value}`) }))}
            value={phase}
            onChange={setPhase}
          />
          <PostList
            source={unlistedPostsSource(group.id, [phase])}
            empty={{
              icon: 'time-outline',
              title: t('schedule.empty'),
              hint: t('schedule.emptyHint'),
            }}
          />
        </Screen>
      )}
    </WithGroup>
  );
}
