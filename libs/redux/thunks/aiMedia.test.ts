import { createAiStore } from '../../../test/ai/store';
import { newCachePath } from '../ai/cache';
import { settingsChanged } from '../slices/settings';
import { readPhoto, recordVoice } from './aiMedia';

afterEach(() => jest.useRealTimers());

async function startRecording(app) {
  const onRecorded = jest.fn(async () =>
    expect(app.services.files.paths()).toHaveLength(1),
  );
  let outcome;
  const take = await new Promise(resolve => {
    outcome = app.dispatch(recordVoice(resolve, onRecorded));
  });
  expect(app.services.recorder.recording.get()).toBe(true);
  return { take, outcome, onRecorded };
}

describe('a recording', () => {
  it.each([
    ['stopped', 'done', (_, take) => take.end(true)],
    ['a minute long', 'done', () => jest.advanceTimersByTime(60_000)],
    ['left in the background', 'done', app => app.services.system.background()],
    ['cancelled', 'cancelled', (_, take) => take.end(false)],
    [
      'no longer consented to',
      'cancelled',
      app => app.dispatch(settingsChanged({ aiConsent: false })),
    ],
  ])(
    'that is %s frees the microphone and leaves no file',
    async (_, expected, end) => {
      const app = await createAiStore();
      jest.useFakeTimers();
      const { take, outcome, onRecorded } = await startRecording(app);
      end(app, take);
      expect(await outcome).toBe(expected);
      expect(onRecorded).toHaveBeenCalledTimes(expected === 'done' ? 1 : 0);
      expect(app.services.recorder.recording.get()).toBe(false);
      expect(app.services.files.paths()).toEqual([]);
    },
  );

  it('that the recorder cannot finish leaves no file', async () => {
    const app = await createAiStore();
    jest
      .spyOn(app.services.recorder, 'stop')
      .mockRejectedValue(new Error('stop failed'));
    const { take, outcome } = await startRecording(app);
    take.end(true);
    expect(await outcome).toBe('failed');
    expect(app.services.files.paths()).toEqual([]);
  });

  it('does not start without permission', async () => {
    const { dispatch, services } = await createAiStore();
    services.recorder.allowed.set(false);
    expect(await dispatch(recordVoice(jest.fn(), jest.fn()))).toBe('denied');
    expect(services.recorder.recording.get()).toBe(false);
  });

  it('that a killed run left behind goes on the next start', async () => {
    const { services } = await createAiStore();
    await services.recorder.start(await newCachePath(services.files, 'm4a'));
    await createAiStore({ services });
    expect(services.files.paths()).toEqual([]);
  });
});

describe('a photo', () => {
  it('is read from its scaled-down copy, and leaves no file', async () => {
    const { dispatch, services } = await createAiStore();
    const shrink = jest.spyOn(services.images, 'shrink');
    services.images.willPick(new Uint8Array([1, 2, 3]));
    expect(await dispatch(readPhoto('camera'))).toEqual({ base64: 'AQID' });
    expect(shrink).toHaveBeenCalledWith(expect.any(String), 1600);
    expect(services.files.paths()).toEqual([]);
  });

  it('reports a missing permission', async () => {
    const { dispatch, services } = await createAiStore();
    services.images.allowed.set(false);
    expect(await dispatch(readPhoto('gallery'))).toBe('denied');
  });
});
