import { launchApp } from '@dev/testing/launch-app';
import { setRating } from '@dev/testing/user-actions';
import * as TextModule from '@/components/ui/text';

test('moving a slider re-renders only that slider', async () => {
  const textSpy = jest.spyOn(TextModule, 'Text');
  await launchApp({ url: '/check-in' });
  await setRating('Pain', 1);
  textSpy.mockClear();

  await setRating('Pain', 2);

  expect(new Set(textSpy.mock.calls.map(([props]) => props.children))).toEqual(new Set(['Pain', 2, 'None', 'Worst']));
});
