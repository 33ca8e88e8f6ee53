import { initializeApp } from 'firebase-admin/app';
import { createFunctions } from '@/functions/src/createFunctions';
import { devInbox } from './devInbox';
import { devServices } from './services';

// Or firebase-admin asks a cloud metadata address who it is.
process.env.METADATA_SERVER_DETECTION = 'none';
initializeApp();

module.exports = { ...createFunctions(devServices), devInbox };
