import { initializeApp } from 'firebase-admin/app';
import { onInit } from 'firebase-functions/core';
import { defineSecret, defineString, projectID } from 'firebase-functions/params';

import { functionsOrigin, requireOperator, type Operator } from '@/domain/deployment';

import { DEFAULT_SMS_POLICY } from './core/services';
import { createFunctions } from './createFunctions';

const operatorName = defineString('TILIA_OPERATOR_NAME', { description: 'Who runs Tilia' });
const operatorContact = defineString('TILIA_OPERATOR_CONTACT', { description: 'Their e-mail' });
const operator = (): Operator => requireOperator(operatorName.value(), operatorContact.value());

initializeApp();
// Parameters have no values yet when the CLI loads this file to find the functions.
onInit(operator);

const digestKey = defineSecret('DIGEST_KEY');

// An operator adds their own `sms`, `push` and `media` here: see docs/adapters.md.
module.exports = createFunctions(
  {
    now: Date.now,
    operator,
    smsPolicy: DEFAULT_SMS_POLICY,
    functionUrl: (name) => `${functionsOrigin(projectID.value())}/${name}`,
    downloadUrl: () => process.env.TILIA_DOWNLOAD_URL,
    webUrl: () => process.env.TILIA_WEB_URL,
    digestKey: () => digestKey.value(),
  },
  { secrets: [digestKey] },
);
