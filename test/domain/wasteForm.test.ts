import { dayOf } from '@/domain/time/days';
import { blankDatesForm, datesFormSchema, enteredDays, usualEnd } from '@/domain/waste/form';
import { holidayOn, workingDayBeside } from '@/domain/waste/holidays';

const day = (date) => dayOf(Date.parse(`${date}T12:00Z`));

test.each([
  ['2027-03-26', 'goodFriday'],
  ['2027-05-06', 'ascension'],
  ['2028-04-17', 'easterMonday'],
  ['2038-04-26', 'easterMonday'],
  ['2049-04-19', 'easterMonday'],
  ['2027-08-01', 'nationalDay'],
  ['2027-03-30', undefined],
])('%s is %s', (date, holiday) => expect(holidayOn(day(date))).toBe(holiday));

test('Easter Monday gives way to the Thursday before or the Tuesday after', () => {
  expect([-1, 1].map((way) => workingDayBeside(day('2027-03-29'), way))).toEqual(
    ['2027-03-25', '2027-03-30'].map(day),
  );
});

test('a rhythm includes its last day, and follows its exceptions', () => {
  const form = {
    ...blankDatesForm('Paper', day('2027-01-09')),
    day: day('2027-03-15'),
    rhythm: 'fortnightly',
    until: day('2027-04-26'),
    exceptions: { [day('2027-03-29')]: day('2027-03-30'), [day('2027-04-12')]: null },
  };
  expect(enteredDays(form)).toEqual(['2027-03-15', '2027-03-30', '2027-04-26'].map(day));
});

test('a rhythm is refused until each holiday in it is decided, and a single date is not', () => {
  const [now, easterMonday] = ['2027-01-09', '2027-03-29'].map(day);
  const once = { ...blankDatesForm('Paper', now), day: easterMonday, until: day('2027-04-30') };
  const weekly = { ...once, rhythm: 'weekly' };
  const refused = (form) => datesFormSchema(now).safeParse(form).error?.issues[0].path;
  expect(refused(weekly)).toEqual(['exceptions']);
  expect(refused({ ...weekly, exceptions: { [easterMonday]: easterMonday } })).toBeUndefined();
  expect(refused(once)).toBeUndefined();
});

test('a rhythm runs to the end of the year, and from December to that of the next', () => {
  expect(['2027-11-30', '2027-12-01'].map(day).map(usualEnd)).toEqual(
    ['2027-12-31', '2028-12-31'].map(day),
  );
});
