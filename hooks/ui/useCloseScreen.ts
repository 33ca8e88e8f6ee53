import { useNavigation } from 'expo-router';
import { goBack } from '@/lib/navigation';

/** Goes back once some work is done, unless the person has left this screen while they waited. */
export function useCloseScreen(): () => void {
  const navigation = useNavigation();
  return () => {
    if (navigation.isFocused()) goBack();
  };
}
