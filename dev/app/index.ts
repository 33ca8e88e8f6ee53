// First, or a browser gets no fast refresh.
import '@expo/metro-runtime';

import { Platform } from 'react-native';

// Each side imports libraries that throw on the other, so only one may load. It is required rather
// than imported because a phone must have its root component before the bundle's first run ends.
/* eslint-disable @typescript-eslint/no-require-imports */
if (Platform.OS === 'web') require('./browser/start');
else require('./phone/start');
