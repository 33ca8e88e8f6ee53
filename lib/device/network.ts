import { addEventListener, configure } from '@react-native-community/netinfo';
import { create } from 'zustand';

/** Online until the system says otherwise: an unknown state is no reason to turn people away. */
export const useNetwork = create(() => ({ online: true }));

// Left alone, NetInfo would ping Google to tell whether the internet can be reached.
configure({ reachabilityShouldRun: () => false });
addEventListener(({ isConnected }) => useNetwork.setState({ online: isConnected !== false }));
