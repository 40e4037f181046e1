import { buildRoutine, SAMPLE_SERVER_URL, SEATED_ROUTINE } from '@dev/stand-ins/sample-routines';
import { createCatalogClient } from './catalog-client';

function listRoutines(body: string, status = 200) {
  return createCatalogClient(SAMPLE_SERVER_URL, async () => new Response(body, { status })).listRoutines();
}

test('an unknown field in the reply is dropped', async () => {
  await expect(listRoutines(JSON.stringify([{ ...SEATED_ROUTINE, addedField: 1 }]))).resolves.toEqual([SEATED_ROUTINE]);
});

test('a status other than 2xx rejects', async () => {
  await expect(listRoutines('[]', 503)).rejects.toThrow('status 503');
});

test.each([
  ['an HTML page', '<html></html>', /JSON/],
  ['an object', '{}', /expected array/],
  ['a duplicate id', JSON.stringify([SEATED_ROUTINE, SEATED_ROUTINE]), /id must be unique/],
  ['no steps', JSON.stringify([buildRoutine({ steps: [] })]), /contiguous/],
  ['steps shorter than durationSec', JSON.stringify([buildRoutine({ durationSec: 200 })]), /contiguous/],
  ['a videoUrl that is not HTTP', JSON.stringify([buildRoutine({ videoUrl: 'file:///video.mp4' })]), /videoUrl/],
])('a reply with %s rejects', async (_description, body, expectedError) => {
  await expect(listRoutines(body)).rejects.toThrow(expectedError);
});

test('an empty baseUrl rejects without a request', async () => {
  const sendRequest = jest.fn();

  await expect(createCatalogClient('', sendRequest).listRoutines()).rejects.toThrow('baseUrl');

  expect(sendRequest).not.toHaveBeenCalled();
});
