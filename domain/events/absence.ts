import type { Absence, User } from '../accounts/user';
import type { Period } from '../time/days';

export function absenceAt({ absences = [] }: User, moment: number): Absence | undefined {
  return absences.find(({ startsAt, endsAt }) => startsAt <= moment && moment < endsAt);
}

/** The person's absences, without those that lie within the period. */
export function absencesOutside({ absences = [] }: User, period: Period): Absence[] {
  return absences.filter(
    ({ startsAt, endsAt }) => startsAt < period.startsAt || endsAt > period.endsAt,
  );
}
