import { useEffect, useState } from 'react';

/** Plays through the browser's Audio element. In Node it is silent. */
export function AudioPlayer({ asset, isPlaying, volume }) {
  const [audio] = useState(() => globalThis.Audio && new Audio());

  useEffect(() => {
    if (audio) {
      Object.assign(audio, { src: asset, loop: true });
    }
  }, [asset, audio]);

  useEffect(() => {
    if (audio) {
      audio.volume = volume;
    }
  }, [audio, volume]);

  useEffect(() => {
    if (audio && isPlaying) {
      // A browser refuses to play before the first click, or without AAC.
      audio.play().catch(error => console.info(`No sound: ${error.message}`));
      return () => audio.pause();
    }
  }, [asset, audio, isPlaying]);

  return null;
}
