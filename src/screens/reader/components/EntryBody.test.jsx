import { render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { FONTS } from '../../../constants/theme';
import { EntryBody } from './EntryBody';

test('styles italics as the platform needs to select the italic face', () => {
  render(<EntryBody html="<p>Low <i>tide</i></p>" />);

  expect(screen.getByText('tide')).toHaveStyle({
    fontFamily: FONTS.italic,
    fontStyle: Platform.select({ android: 'normal', ios: 'italic' }),
  });
});
