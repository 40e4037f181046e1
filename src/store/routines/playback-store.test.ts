import { createFakeVideoPlayer } from '@dev/stand-ins/fake-video-player';
import { SEATED_ROUTINE } from '@dev/stand-ins/sample-routines';
import { createPlaybackStore } from './playback-store';

jest.useFakeTimers();
afterEach(() => jest.clearAllTimers());

function loadPlayback(player = createFakeVideoPlayer()) {
  const media = { routine: SEATED_ROUTINE, videoUri: SEATED_ROUTINE.videoUrl, thumbnailUri: SEATED_ROUTINE.thumbUrl };
  const { getState } = createPlaybackStore(media, () => player);
  getState().loadVideo();
  return { player, getState };
}

test('an end event before the video is ready is ignored', () => {
  const { player, getState } = loadPlayback();

  player.emitEvent({ type: 'ended' });

  expect(getState().status).toBe('loading');
});

test('a video that never becomes ready fails after 10 seconds', () => {
  const { getState } = loadPlayback({ ...createFakeVideoPlayer(), loadSource: jest.fn() });

  jest.advanceTimersByTime(10_000);

  expect(getState().status).toBe('failed');
});

test('a video that was paused during loading does not play once it is ready', () => {
  const { player, getState } = loadPlayback();
  getState().pausePlayback();

  player.emitEvent({ type: 'ready' });

  expect(player.state.isPlaying).toBe(false);
});

test('a skip during loading applies once the video is ready', () => {
  const { player, getState } = loadPlayback();
  getState().skipSteps(1);

  player.emitEvent({ type: 'ready' });

  expect(player.state.positionSec).toBe(60);
});

test.each([
  { offset: -1, expectedSec: 0 },
  { offset: 1, expectedSec: 120 },
])('a time update from before a skip by $offset is ignored', ({ offset, expectedSec }) => {
  const { player, getState } = loadPlayback();
  player.emitEvent({ type: 'ready' });
  player.advancePlayback(70);

  getState().skipSteps(offset);
  player.emitEvent({ type: 'timeUpdate', positionSec: 70.25 });

  expect(getState()).toMatchObject({ positionSec: expectedSec, playedSec: 70 });
});

test('a repeated step counts as played time', () => {
  const { player, getState } = loadPlayback();
  player.emitEvent({ type: 'ready' });
  player.advancePlayback(30);

  getState().skipSteps(-1);
  player.advancePlayback(20);

  expect(getState()).toMatchObject({ positionSec: 20, playedSec: 50 });
});
