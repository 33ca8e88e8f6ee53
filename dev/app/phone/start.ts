import Constants from 'expo-constants';

import { machineServing } from '../emulators';
import { startDevApp } from '../startDevApp';
import { phoneServices } from './services';

const machine = machineServing(`http://${Constants.expoConfig?.hostUri}`);

startDevApp(machine, phoneServices(machine));
