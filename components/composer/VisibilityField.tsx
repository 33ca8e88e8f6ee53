import { useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ChoiceChips } from '@/components/ui/ChoiceChips';
import type { IconName } from '@/constants/ui';
import { isForGroups, type Visibility } from '@/domain/accounts/audiences';
import { ownTeams } from '@/domain/groups/team';
import { homeOfAuthor, mayWriteInPublic, meaningOf } from '@/domain/posts/addressing';
import { isUrgent } from '@/domain/posts/form';
import { municipalityName } from '@/domain/regions';
import { useAccount } from '@/hooks/account/useAccount';
import { useField } from '@/hooks/forms/useField';
import type { ComposerPart } from '@/hooks/posts/useComposer';
import { teamOptions } from './groupOptions';

const ICONS: Record<Visibility, IconName> = {
  municipality: 'home-outline',
  region: 'map-outline',
  groups: 'people-outline',
  groupInternal: 'lock-closed-outline',
  team: 'people-circle-outline',
};

/** The choice of readers, and in plain words who they are. */
export function VisibilityField({ control }: ComposerPart): ReactElement | null {
  const { t } = useTranslation();
  const { user, region } = useAccount();
  const visibility = useField(control, 'visibility');
  const target = useField(control, 'municipalityId');
  const [authorGroupId, groupIds, forumId] = useWatch({
    control,
    name: ['authorGroupId', 'groupIds', 'forumId'],
  });
  const urgent = useWatch({ control, compute: isUrgent });
  const [beganInForum] = useState(
    groupIds.length > 0 && ['groupInternal', 'team'].includes(visibility.value),
  );
  const team = useField(control, 'teamId');
  const teams = ownTeams(user, authorGroupId ?? (beganInForum ? groupIds[0] : undefined));

  const offered: Visibility[] =
    !forumId && mayWriteInPublic(user, authorGroupId) ? ['municipality', 'region'] : [];
  const mayAddressGroups = Object.keys(user.groups).length > 0 && !urgent;
  if (mayAddressGroups) offered.push(beganInForum ? 'groupInternal' : 'groups');
  if (mayAddressGroups && teams.length > 0) offered.push('team');
  if (forumId && offered.length === 1 && !visibility.error && !team.error) return null;

  const meaning = meaningOf(visibility.value, authorGroupId);
  const names = {
    region: region.name,
    municipality: municipalityName(region, target.value),
    group: user.groups[authorGroupId ?? groupIds[0] ?? '']?.name ?? '',
  };
  const readers = t(`composer.readers.${meaning}`, names);
  const reachesMembersToo = authorGroupId && names.group && !isForGroups(meaning);

  function choose(chosen: Visibility): void {
    if (chosen !== 'region') target.onChange(homeOfAuthor(user, authorGroupId));
    if (chosen === 'team' && teams.length === 1) team.onChange(teams[0]?.id);
    visibility.onChange(chosen);
  }

  return (
    <>
      <ChoiceChips
        label={t('composer.visibility')}
        hint={reachesMembersToo ? `${readers} ${t('composer.readers.membersToo', names)}` : readers}
        options={offered.map((value) => ({
          value,
          icon: ICONS[meaningOf(value, authorGroupId)],
          label: t(`composer.visibilities.${meaningOf(value, authorGroupId)}`),
        }))}
        {...visibility}
        onChange={choose}
      />
      {visibility.value === 'team' && (
        <ChoiceChips label={t('teams.team')} options={teamOptions(user, teams)} {...team} />
      )}
    </>
  );
}
