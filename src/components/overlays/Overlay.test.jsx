import { render } from '@testing-library/react-native';
import { useLayoutEffect } from 'react';
import { Keyboard } from 'react-native';
import { Overlay, OverlayHost } from './Overlay';

function Content({ onMount }) {
  useLayoutEffect(() => {
    onMount();
  }, [onMount]);
  return null;
}

test('dismisses the keyboard before its content can take the focus', () => {
  const events = [];
  jest.spyOn(Keyboard, 'dismiss').mockImplementation(() => {
    events.push('dismiss');
  });

  render(
    <OverlayHost>
      <Overlay>
        <Content onMount={() => events.push('mount')} />
      </Overlay>
    </OverlayHost>,
  );

  expect(events).toEqual(['dismiss', 'mount']);
});
