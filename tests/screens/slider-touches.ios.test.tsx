import { fireEvent, screen } from 'expo-router/testing-library';
import { launchApp, settleApp } from '@dev/testing/launch-app';

/** In points. With a thumb of 28 points, the ticks are at x = 14, 44, 74 and so on. */
const SLIDER_WIDTH = 328;

async function touchPainSlider(locationX: number, deltaY: number) {
  const slider = screen.getByTestId('slider-Pain', { includeHiddenElements: true });
  const layer = screen.getByLabelText('Pain').findByProps({ 'aria-hidden': true });
  fireEvent(layer, 'layout', { nativeEvent: { layout: { width: SLIDER_WIDTH } } });
  fireEvent(slider, 'touchStart', { nativeEvent: { pageX: locationX, pageY: 300 } });
  fireEvent(slider, 'slidingComplete', 0);
  fireEvent(slider, 'touchEnd', { nativeEvent: { pageX: locationX, pageY: 300 + deltaY, locationX } });
  await settleApp();
}

test.each([
  [2, '0 of 10'],
  [55, '1 of 10'],
  [273, '9 of 10'],
])('a tap at x = %i selects the nearest tick, %s', async (locationX, text) => {
  await launchApp({ url: '/check-in' });

  await touchPainSlider(locationX, 0);

  expect(screen.getByLabelText('Pain')).toHaveAccessibilityValue({ text });
});

test('a scroll that starts on the thumb rates nothing', async () => {
  await launchApp({ url: '/check-in' });

  await touchPainSlider(14, 40);

  expect(screen.getByLabelText('Pain')).toHaveAccessibilityValue({ text: 'Not rated' });
});
