import type { FieldDescription } from '@/components/forms/FieldValue';
import type { GroupInput } from '@/domain/groups/calls';
import { mapContactFields } from '@/domain/groups/contactDetails';
import { municipalityName } from '@/domain/regions';
import { i18n } from '@/lib/i18n';
import { currentAccount } from '@/lib/stores/session';

/** A field of the portrait's form, by the name that `mergedPortrait` gives it. */
export function describePortraitField(name: string, portrait: GroupInput): FieldDescription {
  const { kind, municipalityId, joinMode, portraitImageUrl } = portrait;
  const values = {
    name: { text: portrait.name },
    kind: { text: i18n.t(`groups.kinds.${kind}`) },
    municipality: {
      text: municipalityId && municipalityName(currentAccount().region, municipalityId),
    },
    description: { text: portrait.description },
    joinMode: { text: i18n.t(`groupAdmin.form.joinModes.${joinMode}`) },
    website: { text: portrait.websiteUrl },
    ...mapContactFields((detail) => ({ text: portrait[detail] })),
    picture: { pictures: portraitImageUrl ? [portraitImageUrl] : [] },
  };
  const field = name as keyof typeof values;
  return { label: i18n.t(`groupAdmin.form.${field}`), ...values[field] };
}
