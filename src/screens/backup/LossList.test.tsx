import { fireEvent, render, screen } from '@testing-library/react-native';
import { ColorsProvider } from '../../providers/theme';
import { lightColors } from '../../theme/colors';
import { LossList } from './LossList';

it.each([
  ['one inspection', () => 'a', 'Show 7 more'],
  ['many inspections', (index) => `job-${index}`, 'Show 6 more'],
])('shows the rest of the losses of %s at a tap', async (_whose, ownerOf, button) => {
  const losses = Array.from({ length: 10 }, (_, number) => ({
    kind: 'missing',
    inspectionId: ownerOf(number),
    photo: { subjectTitle: 'Hood', number },
  }));
  render(
    <ColorsProvider value={lightColors}>
      <LossList losses={losses} />
    </ColorsProvider>,
  );
  fireEvent.press(await screen.findByText(button));
  expect(screen.getAllByText(/^Hood/)).toHaveLength(10);
});
