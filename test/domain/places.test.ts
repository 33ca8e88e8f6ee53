import fc from 'fast-check';
import { ALONE, sizeOf } from '@/domain/events/answer';
import { NO_SIGN_UPS, withPlacesFilled, withAnswer } from '@/domain/events/signUps';
import { everyoneIn, NOBODY_YET, placesLeft, promotedBetween } from '@/domain/participants';

const maximum = fc.option(fc.integer({ min: 1, max: 5 }));

function historiesWith(extraGuests) {
  const answer = fc.record({
    userId: fc.constantFrom(...'ABCDEFGH'),
    going: fc.boolean(),
    extraGuests,
  });
  const step = fc.oneof({ arbitrary: answer, weight: 5 }, fc.record({ maxParticipants: maximum }));
  return fc.array(step, { maxLength: 40, size: 'max' });
}

const emptyEvent = (maxParticipants) => ({
  event: { ...NOBODY_YET, maxParticipants, endsAt: 1, shifts: [] },
  signUps: NO_SIGN_UPS,
});

function after({ event, signUps }, { userId, going, extraGuests, ...edit }) {
  const party = going ? { ...ALONE, extraGuests } : null;
  const answered = userId ? withAnswer(signUps, event, userId, party) : signUps;
  return withPlacesFilled({ ...event, ...edit }, answered, 0);
}

function holdsForPeople(maxParticipants, history) {
  let state = emptyEvent(maxParticipants);
  const arrivals = new Set();
  for (const step of history) {
    const before = state.signUps;
    state = after(state, step);
    const { event, signUps } = state;
    arrivals[step.going ? 'add' : 'delete'](step.userId);

    const staying = before.acceptedIds.filter((id) => arrivals.has(id));
    const room = Math.max(event.maxParticipants ?? Infinity, staying.length);
    expect(everyoneIn(signUps)).toEqual([...arrivals]);
    expect(signUps.acceptedIds).toEqual([...arrivals].slice(0, room));
    expect(event.acceptedCount).toBe(signUps.acceptedIds.length);
    const newcomers = signUps.acceptedIds.slice(staying.length);
    expect(promotedBetween(before, signUps)).toEqual(newcomers.filter((id) => id !== step.userId));
  }
}

function holdsForParties(maxParticipants, history) {
  let state = emptyEvent(maxParticipants);
  for (const step of history) {
    const before = state;
    try {
      state = after(state, step);
    } catch ({ code }) {
      expect(['partyTooLarge', 'noRoomForMore']).toContain(code);
    }
    const { event, signUps } = state;
    const size = (id) => sizeOf(signUps.parties[id]);
    const room = Math.max(event.maxParticipants ?? Infinity, before.event.acceptedCount);
    expect(event.acceptedCount).toBeLessThanOrEqual(room);
    expect(signUps.waitingIds.filter((id) => size(id) <= placesLeft(event))).toEqual([]);

    const kept = before.signUps.acceptedIds.filter((id) => id !== step.userId || step.going);
    expect(signUps.acceptedIds.slice(0, kept.length)).toEqual(kept);
    const turn = (id) => before.signUps.waitingIds.indexOf(id);
    for (const id of promotedBetween(before.signUps, signUps)) {
      const overtaken = signUps.waitingIds.filter((other) => turn(other) < turn(id));
      expect(overtaken.filter((other) => size(other) <= size(id))).toEqual([]);
    }
  }
}

const SEEDED = { seed: 4710, numRuns: 200 };

test('over any history, places go in order of arrival, none stays empty and nobody is turned out', () => {
  fc.assert(fc.property(maximum, historiesWith(fc.constant(0)), holdsForPeople), SEEDED);
});

test('a party gets all its places or none, and is overtaken only by a smaller one', () => {
  fc.assert(fc.property(maximum, historiesWith(fc.nat(2)), holdsForParties), SEEDED);
});
