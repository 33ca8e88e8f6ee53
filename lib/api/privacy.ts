import { changeNumberCall, moveHomeCall } from '@/domain/accounts/changes';
import type { HomeInput } from '@/domain/accounts/signIn';
import { deleteAccountCall, exportDataCall, type DataExport } from '@/domain/privacy/calls';
import { call } from './call';

export function exportData(): Promise<DataExport> {
  return call(exportDataCall, {});
}

export function deleteAccount(withPostsAndComments: boolean): Promise<void> {
  return call(deleteAccountCall, { withPostsAndComments });
}

export function moveHome(home: HomeInput): Promise<void> {
  return call(moveHomeCall, home);
}

export function changeNumber(phone: string, code: string, takeOver = false): Promise<void> {
  return call(changeNumberCall, { phone, code, takeOver });
}
