import { Linking } from 'react-native';
import { createLift, fill, installApp, logResult, screen, services, tap } from '@/testing/phone';

beforeEach(async () => {
  await installApp();
  await createLift('Clean & Jerk');
  await logResult({ Load: '102.5', Reps: '1' });
});

test('the link holds the PR, or the goal once there is one, and nothing is written', async () => {
  const openURL = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  await tap('Open in companion app');
  await tap('Set Goal');
  fill({ Load: '110' });
  await tap('Save');
  const commit = jest.spyOn(services().store, 'commit');
  await tap('Open in companion app');

  expect(openURL.mock.calls).toEqual([
    ['liftcompanion://target?movement=Clean%20%26%20Jerk&target=102.5&unit=kg'],
    ['liftcompanion://target?movement=Clean%20%26%20Jerk&target=110&unit=kg'],
  ]);
  expect(commit).not.toHaveBeenCalled();
  expect(screen.queryByText('Companion app not installed')).toBeNull();
});

test('with no app to take the link it says so', async () => {
  jest.spyOn(Linking, 'openURL').mockRejectedValue(new Error('No Activity found to handle Intent'));
  await tap('Open in companion app');
  expect(screen.getByText('Companion app not installed')).toBeOnTheScreen();
});
