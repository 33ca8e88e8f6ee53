import type { MigrationStep } from '../step';
import { answersBesidePosts } from './answersBesidePosts';
import { closedAddressees } from './closedAddressees';
import { directChatCounts } from './directChatCounts';
import { erasureStagesByName } from './erasureStagesByName';
import { evidenceParagraphs } from './evidenceParagraphs';
import { fileDigests } from './fileDigests';
import { inboxReaders } from './inboxReaders';
import { noticesAsData } from './noticesAsData';
import { oneJobPerPicture } from './oneJobPerPicture';
import { ownFieldsOfDates } from './ownFieldsOfDates';
import { ownTeams } from './ownTeams';
import { ownVotes } from './ownVotes';
import { postsClearedTogether } from './postsClearedTogether';
import { privateDeclinesAndGroups } from './privateDeclinesAndGroups';
import { privatePictures } from './privatePictures';
import { searchTerms } from './searchTerms';
import { sessions } from './sessions';
import { caseDetails } from './caseDetails';
import { keyedDigests } from './keyedDigests';
import { pushDevices } from './pushDevices';
import { reactionsBesideMessages } from './reactionsBesideMessages';
import { reportTopics } from './reportTopics';
import { settledPosts } from './settledPosts';
import { tokenHomes } from './tokenHomes';

export const DATA_VERSION = 2;

/** What leads from version 1 to today's shapes, in order. A new step goes last. */
export const STEPS: MigrationStep[] = [
  // Version 2
  erasureStagesByName,
  oneJobPerPicture,
  directChatCounts,
  privateDeclinesAndGroups,
  sessions,
  ownFieldsOfDates,
  fileDigests,
  noticesAsData,
  keyedDigests,
  reportTopics,
  caseDetails,
  ownTeams,
  answersBesidePosts,
  inboxReaders,
  tokenHomes,
  ownVotes,
  settledPosts,
  searchTerms,
  closedAddressees,
  privatePictures,
  pushDevices,
  postsClearedTogether,
  reactionsBesideMessages,
  evidenceParagraphs,
];
