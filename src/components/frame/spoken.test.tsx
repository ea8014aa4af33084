import { fireEvent, render, renderHook, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';
import { ColorsProvider } from '../../providers/theme';
import { lightColors } from '../../theme/colors';
import { JobProgress } from '../ui/JobProgress';
import { Stepper } from '../ui/Stepper';
import { useLiveRegion } from './useLiveRegion';

it('tells VoiceOver each change of a live region, and leaves TalkBack to notice it', () => {
  const announce = jest.spyOn(AccessibilityInfo, 'announceForAccessibility');
  const { result, rerender } = renderHook(useLiveRegion, { initialProps: 'Saving' });
  rerender('Saving');
  rerender('Saved');
  expect(result.current).toEqual({ 'aria-live': 'polite' });
  expect(announce.mock.calls.flat()).toEqual(Platform.OS === 'ios' ? ['Saving', 'Saved'] : []);
});

it('tells VoiceOver a stepper’s value after a step, and not when its screen opens', async () => {
  const announce = jest.spyOn(AccessibilityInfo, 'announceForAccessibility').mockClear();
  function Decimals() {
    const [count, setCount] = useState(1);
    const onStep = (by: number) => setCount(count + by);
    return <Stepper canDecrease canIncrease label="Decimals" value={`${count}`} onStep={onStep} />;
  }
  render(
    <ColorsProvider value={lightColors}>
      <Decimals />
    </ColorsProvider>,
  );
  fireEvent.press((await screen.findAllByRole('button'))[1]);
  expect(announce.mock.calls.flat()).toEqual(Platform.OS === 'ios' ? ['2'] : []);
});

it('gives progress with its range, without which VoiceOver reads no value', () => {
  render(
    <ColorsProvider value={lightColors}>
      <JobProgress label="Backing up" fraction={0.425} />
    </ColorsProvider>,
  );
  expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({ min: 0, max: 100, now: 42 });
});
