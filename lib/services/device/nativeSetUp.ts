// Metro runs an import only when its value is first used, so a library's set-up has to be asked for.
import 'react-native-gesture-handler';

import { TurboModuleRegistry } from 'react-native';

// Loading this module sets a global that GestureHandlerRootView reads on Android. Without it a release build throws.
TurboModuleRegistry.getEnforcing('RNGestureHandlerModule');
