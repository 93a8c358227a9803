import { Platform } from 'react-native';
import { Sound } from 'react-native-nitro-sound';
import { PERMISSIONS, request, RESULTS } from 'react-native-permissions';
import type { Recorder } from '../common/services/ai';

export const createRecorder = (): Recorder => ({
  async requestPermission() {
    const answer = await request(
      Platform.OS === 'ios'
        ? PERMISSIONS.IOS.MICROPHONE
        : PERMISSIONS.ANDROID.RECORD_AUDIO,
    );
    return answer === RESULTS.GRANTED;
  },
  async start(path) {
    // Mono at 64 kbit/s: enough for speech, and a third of the default's size.
    await Sound.startRecorder(path, { AudioQuality: 'low', AudioChannels: 1 });
  },
  async stop() {
    await Sound.stopRecorder();
  },
});
