/** Every reason to say no. Each is also the key of its translation, and of a field's message. */
export const REFUSAL_CODES = [
  // Any call
  'offline',
  'busy',
  'serverRefused',
  'internal',
  'storageFull',
  'notSignedIn',
  'sessionEnded',
  'notVerified',
  'suspended',
  'forbidden',
  'residentsOnly',
  'notFound',
  'tooOften',
  // Any field
  'invalidInput',
  'required',
  'tooLong',
  'tooMany',
  'timeNotInFuture',
  'editConflict',
  // Signing in
  'nameInvalid',
  'postalCodeNotServed',
  'postalCodeInvalid',
  'chooseMunicipality',
  'phoneInvalid',
  'countryNotServed',
  'smsNotSetUp',
  'smsFailed',
  'codeWrong',
  'codeExpired',
  'notRegistered',
  'answersNeeded',
  'answersWrong',
  'answersUsedUp',
  // Posts
  'notYourMunicipality',
  'chooseGroup',
  'chooseTeam',
  'audienceLocked',
  'foreignPicture',
  'uploadFailed',
  'notAPdf',
  'pdfTooLarge',
  'cannotBeScheduled',
  'alreadyPublished',
  'appearsTooLate',
  'endsTooEarly',
  'commentsOff',
  // Polls
  'tooFewOptions',
  'repeatedOption',
  'pollHasVotes',
  'pollClosed',
  'pollTermsFixed',
  'pollShowsNames',
  'tooFewDates',
  'repeatedDate',
  'datesHaveVotes',
  'tooManyPins',
  // Groups
  'groupNameTaken',
  'websiteInvalid',
  'contactPhoneInvalid',
  'emailInvalid',
  'tooManyGroups',
  'tooManyFollowed',
  'lastOwner',
  'removedFromGroup',
  'groupFrozen',
  'requestGone',
  'notAMember',
  'tooManyTeams',
  'teamNameTaken',
  'teamFull',
  'invitationUnknown',
  'invitationExpired',
  // Events
  'endBeforeStart',
  'eventTooLong',
  'maximumInvalid',
  'eventOver',
  'eventCancelled',
  'waitlistFull',
  'tooManyGuests',
  'chooseWhoComes',
  'partyTooLarge',
  'noRoomForMore',
  'answersClosed',
  'answerByTooLate',
  'answerByTooEarly',
  'limitForEveryone',
  'remindedToday',
  'eventNotBegun',
  'spanTooLong',
  'tooManyDependants',
  'dependantNameTaken',
  // Calendar import
  'notACalendar',
  'calendarNotUtf8',
  'calendarTooLarge',
  'calendarTooSlow',
  'calendarTooManyDates',
  'calendarEntryBroken',
  'calendarEmpty',
  'agendaFull',
  // Market
  'priceInvalid',
  'priceAmbiguous',
  'priceTooHigh',
  // Moderation
  'chooseReason',
  'ownCase',
  'cannotObject',
  'reportFull',
  'editedSinceReview',
  // Chat
  'notInRegion',
  'takesNoMessages',
  'cannotWriteHere',
  'inboxUnattended',
  // Series and shifts
  'seriesTooShort',
  'seriesTooLong',
  'seriesEnded',
  'chooseShiftMove',
  'neededInvalid',
  'shiftTooFar',
  'shiftOver',
  'shiftGone',
  // Waste days
  'tooManyZones',
  'tooManyWatches',
  'returnDayInvalid',
  'zoneNameTaken',
  'tooManyWasteKinds',
  'dayOutOfRange',
  'tableNotUtf8',
  'tableBroken',
  'tableEmpty',
  'tableColumnsUnclear',
  'tableDateInvalid',
  'tableDateAmbiguous',
  'tableKindMissing',
  // Official notices
  'notOfficial',
  'alertTooLong',
  // Account
  'movedRecently',
  'numberTaken',
  'sameNumber',
  'numberMovedTooOften',
] as const;

export type RefusalCode = (typeof REFUSAL_CODES)[number];
export type RefusalDetails = Record<string, string | number>;

/** An expected "no", which the person is told in their language. Anything else is a fault. */
export class Refusal extends Error {
  constructor(
    readonly code: RefusalCode,
    readonly details: RefusalDetails = {},
  ) {
    super(code);
  }
}

export function isRefusal(error: unknown, ...codes: RefusalCode[]): error is Refusal {
  return error instanceof Refusal && codes.includes(error.code);
}

export function isRefusalCode(code: unknown): code is RefusalCode {
  return REFUSAL_CODES.some((known) => known === code);
}

/** `field`, such as `poll.closesAt`, tells a form where to show the refusal. */
export function refuseUnless(
  condition: unknown,
  code: RefusalCode,
  field?: string,
): asserts condition {
  if (!condition) throw new Refusal(code, field ? { field } : {});
}
