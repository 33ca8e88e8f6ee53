import './emulatorFixes';
import { initializeApp } from 'firebase-admin/app';
import { createFunctions } from '@/functions/src/createFunctions';
import { devInbox } from './devInbox';
import { devServices } from './services';

initializeApp();

module.exports = { ...createFunctions(devServices), devInbox };
