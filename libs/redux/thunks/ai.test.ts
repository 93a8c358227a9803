import { createAiStore } from '../../../test/ai/store';
import { aChecklistItem, anEvent } from '../../../test/support/records';
import { assistantSchema } from '../../common/models/assistant';
import {
  backgroundRequest,
  chatRequest,
  draftRequest,
  eventRequest,
} from '../ai/requests';
import {
  addGiftIdeas,
  sendBackground,
  sendChat,
  sendDraft,
  sendGiftIdeas,
  sendReminderMessage,
} from './ai';
import { setOwnKey } from './aiStatus';
import { photoPath } from './photos';

const event = anEvent({
  notes: 'Room 4',
  checklist: [aChecklistItem({ text: 'Pens' })],
});

async function start(settings?) {
  const app = await createAiStore({ events: [event], settings });
  const { dispatch, services } = app;
  return {
    ...app,
    run: (send, build, controller = new AbortController()) =>
      dispatch(send(dispatch(build), controller)),
    replyWith(method, json) {
      services.ai.builtIn = () => ({ [method]: async () => json });
    },
  };
}

describe('a draft', () => {
  const text = "Sam's wedding June 14 at 4pm";

  it('fills the editor and saves nothing', async () => {
    const { run, store } = await start();
    const { value } = await run(sendDraft, draftRequest({ text }));
    expect(value.prefill).toMatchObject({
      title: "Sam's wedding",
      startAt: '2027-06-14T16:00',
    });
    expect(store.getState().events).toHaveLength(1);
  });

  it.each(['invalid', 'refused', 'timeout'])(
    'that ends as %s leaves the text in notes',
    async outcome => {
      const { run, services } = await start();
      services.ai.outcome.set(outcome);
      expect((await run(sendDraft, draftRequest({ text }))).value).toEqual({
        prefill: { notes: text },
        issue: { problem: 'unreadable' },
      });
    },
  );

  it('opens no editor for a failure that a retry can mend', async () => {
    const { run, services } = await start();
    services.ai.outcome.set('rateLimit');
    expect(await run(sendDraft, draftRequest({ text }))).toEqual({
      ok: false,
      failure: 'rateLimit',
    });
  });
});

describe('the chat', () => {
  it('keeps its newest 100 messages, and sends the last 6', async () => {
    const { run, store, dispatch } = await start({ aiProvider: 'gemini' });
    await dispatch(setOwnKey('gemini', 'test-key'));
    for (let turn = 1; turn <= 52; turn++) {
      await run(sendChat, chatRequest(`Question ${turn}`, false));
    }
    const { chat } = assistantSchema.parse(store.getState().assistant);
    expect([chat.length, chat[0].text]).toEqual([100, 'Question 3']);
    const { history } = dispatch(chatRequest('And?', false));
    expect([history.length, history[0]]).toEqual([
      6,
      { role: 'user', text: 'Question 50' },
    ]);
  });

  it('resends an exchange that saw notes only with notes on', async () => {
    const { run, dispatch } = await start();
    await run(sendChat, chatRequest('When?', false));
    await run(sendChat, chatRequest('Which room?', true));
    expect(dispatch(chatRequest('And?', false)).history).toHaveLength(2);
    expect(dispatch(chatRequest('And?', true)).history).toHaveLength(4);
  });

  it('is unchanged by a failure', async () => {
    const { run, store, services } = await start();
    services.ai.outcome.set('invalid');
    await run(sendChat, chatRequest('When?', false));
    expect(store.getState().assistant.chat).toEqual([]);
  });
});

it('cuts a message and gift ideas to what their fields hold', async () => {
  const { run, replyWith } = await start();
  const long = 'x'.repeat(300);
  replyWith('reminderMessage', { message: long });
  expect(
    (await run(sendReminderMessage, eventRequest('reminder', event, false)))
      .value,
  ).toHaveLength(200);
  replyWith('giftIdeas', { ideas: [long, 'Tea', ' Tea '] });
  expect(
    (await run(sendGiftIdeas, eventRequest('gifts', event, false))).value,
  ).toEqual([long.slice(100), 'Tea']);
});

it('adds gift ideas to the end of the checklist, once', async () => {
  const { dispatch, store } = await start();
  await dispatch(addGiftIdeas(event.id, ['Pens', 'Tea']));
  expect(store.getState().events[0].checklist).toMatchObject([
    { text: 'Pens' },
    { text: 'Tea', eventId: event.id, done: false, position: 1 },
  ]);
});

describe('a background', () => {
  it('is stored like a picked photo, and held', async () => {
    const {
      run,
      services: { files },
      settle,
    } = await start();
    const { value: name } = await run(sendBackground, backgroundRequest('Sea'));
    await settle();
    expect(files.paths()).toEqual([photoPath(files, name)]);
  });

  it('that is no picture leaves no file', async () => {
    const { run, services, settle } = await start();
    jest
      .spyOn(services.images, 'shrink')
      .mockRejectedValue(new Error('Not an image'));
    expect(await run(sendBackground, backgroundRequest('Sea'))).toEqual({
      ok: false,
      failure: 'invalid',
    });
    await settle();
    expect(services.files.paths()).toEqual([]);
  });

  it('that is cancelled while it is being stored leaves no file', async () => {
    const {
      run,
      services: { files },
      settle,
    } = await start();
    const controller = new AbortController();
    files.intercept(call => call === 'move' && controller.abort());
    expect(
      (await run(sendBackground, backgroundRequest('Sea'), controller)).failure,
    ).toBe('cancelled');
    await settle();
    expect(files.paths()).toEqual([]);
  });
});
