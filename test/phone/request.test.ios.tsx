import { act, renderHook } from '@testing-library/react-native';
import { Refusal } from '@/domain/refusal';
import { useRequest } from '@/hooks/lists/useRequest';
import { useNetwork } from '@/lib/device/network';

const setOnline = (online) => act(async () => useNetwork.setState({ online }));

test('a failed request is repeated when the connection returns, and its answer then stays', async () => {
  const ask = jest.fn().mockRejectedValueOnce(new Refusal('offline')).mockResolvedValue('A post');
  await setOnline(false);
  const { result } = renderHook(() => useRequest(ask));
  await act(async () => {});
  expect(result.current.status).toBe('reconnecting');

  for (const online of [true, false, true]) {
    await setOnline(online);
    expect(result.current.data).toBe('A post');
  }
  expect(ask).toHaveBeenCalledTimes(2);
});
