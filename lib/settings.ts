import Constants from 'expo-constants';
import { requireOperator, type Operator } from '@/domain/deployment';

/** What app.config.ts takes from the environment of a build. */
export interface Settings {
  firebaseApiKey?: string;
  firebaseProjectId?: string;
  sentryDsn?: string;
  operatorName?: string;
  operatorContact?: string;
  downloadUrl?: string;
}

function settings(): Settings {
  return Constants.expoConfig?.extra ?? {};
}

export function firebaseSettings(): { apiKey: string; projectId: string } {
  const { firebaseApiKey: apiKey, firebaseProjectId: projectId } = settings();
  if (apiKey && projectId) return { apiKey, projectId };
  throw new Error(
    'This build names no Firebase project. Set TILIA_FIREBASE_API_KEY and TILIA_FIREBASE_PROJECT_ID, and build again.',
  );
}

export function appVersion(): string | undefined {
  return Constants.expoConfig?.version;
}

export function sentryAddress(): string | undefined {
  return settings().sentryDsn;
}

export function downloadAddress(): string | undefined {
  return settings().downloadUrl;
}

export function operatorSettings(): Operator {
  return requireOperator(settings().operatorName, settings().operatorContact);
}
