import type { HomeInput } from '@/domain/accounts/signIn';
import { type DataExport } from '@/domain/privacy/calls';
import { call } from './call';

export function exportData(): Promise<DataExport> {
  return call('exportData', {});
}

export function deleteAccount(withPostsAndComments: boolean): Promise<void> {
  return call('deleteAccount', { withPostsAndComments });
}

export function moveHome(home: HomeInput): Promise<void> {
  return call('moveHome', home);
}

export function changeNumber(phone: string, code: string, takeOver = false): Promise<void> {
  return call('changeNumber', { phone, code, takeOver });
}
