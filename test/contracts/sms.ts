import assert from 'node:assert/strict';
import { randomInt } from 'node:crypto';
import { withDeadline } from '@/domain/durations';
import { SERVICE_DEADLINES, type SmsService } from '@/domain/services';
import { delivered, type Test } from './runner';

interface SmsSetup {
  sms: SmsService;
  /** A number of your own, in E.164 form. */
  phone: string;
  /** The texts that have gone to it, from your provider's log for example. */
  received(): Promise<string[]>;
  /** The same adapter with a wrong key. */
  misconfigured?: SmsService;
}

export function smsContract(test: Test, { sms, phone, received, misconfigured }: SmsSetup): void {
  test('SMS: a text is accepted in time, and arrives with its accents', async () => {
    const code = String(randomInt(100_000, 1_000_000));
    const message = `${code} Tilia: ä ö ü é è à`;
    await withDeadline(sms.send(phone, message), SERVICE_DEADLINES.sms);
    assert.equal(await delivered(received, (text) => text.includes(code)), message);
  });

  if (!misconfigured) return;
  test("SMS: the provider's refusal is thrown, so that the person is told", async () => {
    await assert.rejects(misconfigured.send(phone, 'Tilia: Test'));
  });
}
