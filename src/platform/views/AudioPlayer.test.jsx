import { render, screen } from '@testing-library/react-native';
import Video from 'react-native-video';
import { AudioPlayer } from './AudioPlayer';

const mockCommands = { pause: jest.fn(), resume: jest.fn() };

jest.mock('react-native-video', () => {
  const { useImperativeHandle } = require('react');
  return function MockVideo({ ref }) {
    useImperativeHandle(ref, () => mockCommands);
    return null;
  };
});

test('loops the asset in the background and lets the screen sleep', () => {
  render(<AudioPlayer asset={7} isPlaying volume={0.5} />);

  expect(screen.UNSAFE_getByType(Video).props).toMatchObject({
    source: { uri: 7 },
    paused: false,
    volume: 0.5,
    repeat: true,
    playInBackground: true,
    preventsDisplaySleepDuringVideoPlayback: false,
  });
});

test('pauses and resumes by command, which works in the background', () => {
  render(<AudioPlayer asset={7} isPlaying volume={1} />);

  screen.rerender(<AudioPlayer asset={7} isPlaying={false} volume={1} />);
  screen.rerender(<AudioPlayer asset={7} isPlaying volume={1} />);

  expect(mockCommands.pause).toHaveBeenCalledTimes(1);
  expect(mockCommands.resume).toHaveBeenCalledTimes(1);
});
