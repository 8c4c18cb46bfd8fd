import { render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import LinearGradient from 'react-native-linear-gradient';
import { Gradient } from './Gradient';

const COLORS = ['#000000', '#FFFFFF'];

test('draws its stops and ignores touches', () => {
  render(<Gradient colors={COLORS} locations={[0, 0.6]} />);

  expect(screen.UNSAFE_getByType(LinearGradient).props).toMatchObject({
    colors: COLORS,
    locations: [0, 0.6],
    pointerEvents: 'none',
  });
});

test('renders no children', () => {
  render(
    <Gradient colors={COLORS}>
      <Text>Child</Text>
    </Gradient>,
  );

  expect(screen.queryByText('Child')).toBeNull();
});
