import { render } from '@testing-library/react-native';
import { createVideoPlayer, VideoView } from 'expo-video';
import { createExpoVideoPlayer } from './video-player';

jest.mock('expo-video', () => ({ createVideoPlayer: jest.fn(), VideoView: jest.fn(() => null) }));

function loadPlayer(replaceAsync = jest.fn(async () => undefined)) {
  const handlers = new Map<string, (payload?: object) => void>();
  const nativePlayer = {
    replaceAsync,
    release: jest.fn(),
    addListener(name: string, handler: () => void) {
      handlers.set(name, handler);
      return { remove: () => handlers.delete(name) };
    },
  };
  jest.mocked(createVideoPlayer).mockReturnValue(nativePlayer as never);
  const player = createExpoVideoPlayer();
  const listener = jest.fn();
  player.loadSource('file:///video.mp4', listener);
  return { player, nativePlayer, handlers, listener };
}

test('the player mixes with other audio', () => {
  expect(loadPlayer().nativePlayer).toMatchObject({ audioMixingMode: 'mixWithOthers' });
});

test('the player keeps the screen on while it plays', () => {
  expect(loadPlayer().nativePlayer).toMatchObject({ keepScreenOnWhilePlaying: true });
});

test('loadSource replaces the native source', () => {
  expect(loadPlayer().nativePlayer.replaceAsync).toHaveBeenCalledWith('file:///video.mp4');
});

test('seekTo sets the native position', () => {
  const { player, nativePlayer } = loadPlayer();
  player.seekTo(70);
  expect(nativePlayer).toMatchObject({ currentTime: 70 });
});

test.each([
  ['statusChange', { status: 'loading' }, { type: 'buffering' }],
  ['statusChange', { status: 'readyToPlay' }, { type: 'ready' }],
  ['statusChange', { status: 'error' }, { type: 'failed' }],
  ['timeUpdate', { currentTime: 1.5 }, { type: 'timeUpdate', positionSec: 1.5 }],
  ['playToEnd', undefined, { type: 'ended' }],
])('%s with %j becomes %j', (name, payload, expectedEvent) => {
  const { handlers, listener } = loadPlayer();

  handlers.get(name)?.(payload);

  expect(listener.mock.calls).toEqual([[expectedEvent]]);
});

test('a rejected replaceAsync becomes a failed event', async () => {
  const { listener } = loadPlayer(jest.fn().mockRejectedValue(new Error('Load failed')));

  await Promise.resolve();

  expect(listener).toHaveBeenCalledWith({ type: 'failed' });
});

test('the view shows the player without native controls', () => {
  const { player, nativePlayer } = loadPlayer();

  render(<player.View />);

  expect(jest.mocked(VideoView).mock.calls[0][0]).toMatchObject({ player: nativePlayer, nativeControls: false });
});

test('release removes the native listeners', () => {
  const { player, handlers } = loadPlayer();

  player.release();

  expect(handlers.size).toBe(0);
});

test('release frees the native player', () => {
  const { player, nativePlayer } = loadPlayer();

  player.release();

  expect(nativePlayer.release).toHaveBeenCalled();
});
