import { initializeApp } from 'firebase-admin/app';
import { defineSecret, projectID } from 'firebase-functions/params';

import { functionsOrigin } from '@/domain/deployment';

import { DEFAULT_SMS_POLICY } from './core/services';
import { createFunctions } from './createFunctions';

initializeApp();

const digestKey = defineSecret('DIGEST_KEY');

// An operator adds their own `sms`, `push` and `media` here: see docs/deploy.md.
module.exports = createFunctions(
  {
    now: Date.now,
    smsPolicy: DEFAULT_SMS_POLICY,
    functionUrl: (name) => `${functionsOrigin(projectID.value())}/${name}`,
    digestKey: () => digestKey.value(),
  },
  { secrets: [digestKey] },
);
