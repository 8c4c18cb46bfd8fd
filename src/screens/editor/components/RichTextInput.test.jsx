import { render, screen } from '@testing-library/react-native';
import { RichTextInput } from './RichTextInput';

test('loads a no-break space as the numeric entity that iOS decodes', () => {
  const html = '<p>a&nbsp;&amp;nbsp;</p>';

  render(<RichTextInput label="Body" initialHtml={html} />);

  expect(screen.getByLabelText('Body').props.defaultValue).toBe(
    '<html><p>a&#160;&amp;nbsp;</p></html>',
  );
});
