import * as z from 'zod';

import { id } from '../fields';
import { groupInput, teamName, type GroupInput } from './calls';
import { contactFields, mapContactFields } from './contactDetails';
import type { Group } from './group';
import { websiteUrl } from './websiteUrl';

export const groupForm = groupInput
  .pick({ name: true, kind: true, description: true, joinMode: true })
  .extend({ municipalityId: id, websiteUrl, ...contactFields });

export type GroupForm = z.output<typeof groupForm>;

export function blankGroupForm(municipalityId: string): GroupForm {
  return {
    name: '',
    kind: 'club',
    description: '',
    joinMode: 'request',
    municipalityId,
    websiteUrl: '',
    ...mapContactFields(() => ''),
  };
}

export function groupFormOf(group: Group): GroupForm {
  const { name, kind, description, joinMode, municipalityId } = group;
  return {
    name,
    kind,
    description,
    joinMode,
    municipalityId,
    websiteUrl: group.websiteUrl ?? '',
    ...mapContactFields((field) => group[field] ?? ''),
  };
}

/** What to send so that the group stays as it is. */
export function groupInputOf(group: Group): GroupInput {
  const { id, portraitImageUrl, contactUserId } = group;
  return { ...groupFormOf(group), id, portraitImageUrl, contactUserId };
}

export const teamForm = z.object({ name: teamName });
