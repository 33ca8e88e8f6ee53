import Constants from 'expo-constants';

import { machineServing } from '../machine';
import { startDevApp } from '../startDevApp';
import { phoneServices } from './services';

const machine = machineServing(`http://${Constants.expoConfig?.hostUri}`);

startDevApp(machine, phoneServices(machine));
