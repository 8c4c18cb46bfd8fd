import { render, screen } from '@testing-library/react-native';
import { RichTextInput } from './RichTextInput';

test('loads a no-break space as the numeric entity that iOS decodes', () => {
  render(<RichTextInput label="Body" initialHtml="<p>a&nbsp;&amp;nbsp;</p>" />);

  expect(screen.getByLabelText('Body').props.defaultValue).toBe(
    '<html><p>a&#160;&amp;nbsp;</p></html>',
  );
});
