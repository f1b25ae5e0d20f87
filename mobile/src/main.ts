import 'expo-router/entry';
import { pressWithSpaceKey } from '@/platform/space-key';
import { launch } from '@/screens/shell/launch';

// Before the first draw, so that the log is read while the routes and fonts load.
void launch();
pressWithSpaceKey();
