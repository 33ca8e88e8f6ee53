import { objectToDecisionCall } from '@/domain/moderation/calls';
import { caseIdOf } from '@/domain/moderation/case';
import { concerns, mayObject } from '@/domain/moderation/decision';
import { refuseUnless } from '@/domain/refusal';
import { logStep, storeCase } from '../cases/cases';
import { cases, decisions } from '../cases/collections';
import { notifyModerators } from '../cases/notices';
import { readByline } from '../core/bylines';
import { residentCall } from '../core/callable';
import { transact } from '../core/transaction';

/** Puts the case back in the queue. Its target stays hidden meanwhile. */
export const objectToDecision = residentCall(
  objectToDecisionCall,
  async ({ objection, ...target }, { user, services, now }) => {
    const id = caseIdOf(target);
    const by = await readByline(user.id, services);
    await transact(async (tx) => {
      const ref = decisions().doc(id);
      const [decided, decision] = await Promise.all([tx.get(cases().doc(id)), tx.get(ref)]);
      refuseUnless(decided && decision && concerns(user, decision), 'notFound');
      refuseUnless(mayObject(decision), 'cannotObject');

      const change = { tx, services, now };
      tx.update(ref, { outcome: 'objected', objection, changedAt: now });
      storeCase({ ...decided, state: 'open' }, change);
      logStep(id, { step: 'objected', text: objection, by }, change);
      notifyModerators(decided, 'decisionObjected', change);
    });
  },
  { whileSuspended: true },
);
