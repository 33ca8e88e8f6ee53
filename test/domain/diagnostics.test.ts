import { captureException, init } from '@sentry/react-native';

import { startDiagnostics } from '@/lib/device/diagnostics';

vi.mock('@sentry/react-native', () => ({ init: vi.fn(), captureException: vi.fn() }));
afterEach(() => void vi.clearAllMocks());

test('without an address, Sentry is never started', () => {
  startDiagnostics(undefined);
  expect(init).not.toHaveBeenCalled();
});

test('a report says what failed and where, and nothing about the resident', () => {
  const fault = new TypeError('Anna');
  startDiagnostics('https://key@sentry.invalid/1')(fault);
  expect(captureException).toHaveBeenCalledWith(fault);

  const failure = { type: 'TypeError', stacktrace: { frames: [{ function: 'send', lineno: 7 }] } };
  const sent = init.mock.lastCall[0].beforeSend({
    release: '1.0.0',
    message: 'Anna',
    transaction: '/user/Anna',
    user: { id: 'Anna' },
    request: { url: '/search?q=Anna' },
    breadcrumbs: [{ message: 'Anna' }],
    extra: { draft: 'Anna' },
    tags: { name: 'Anna' },
    contexts: { device: { name: 'Anna’s iPhone', model: 'iPhone14,6' }, app: { id: 'Anna' } },
    exception: {
      values: [{ ...failure, value: 'Anna', mechanism: { type: 'onerror', data: { to: 'Anna' } } }],
    },
  });

  expect(JSON.stringify(sent)).not.toContain('Anna');
  expect(sent).toMatchObject({
    release: '1.0.0',
    contexts: { device: { model: 'iPhone14,6' } },
    exception: { values: [failure] },
  });
});
