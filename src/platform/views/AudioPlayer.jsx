import { useEffect, useMemo, useRef } from 'react';
import Video from 'react-native-video';

const HIDDEN_STYLE = { position: 'absolute', width: 0, height: 0 };

/**
 * Loops the bundled `asset`, also in the background and over other apps'
 * audio. `onProgress` fires about once a second while it plays.
 */
export function AudioPlayer({ asset, isPlaying, volume, onProgress, onError }) {
  const videoRef = useRef(null);
  const wasPlayingRef = useRef(isPlaying);
  const source = useMemo(() => ({ uri: asset }), [asset]);

  // Android applies no prop changes in the background, but it runs commands.
  useEffect(() => {
    if (isPlaying === wasPlayingRef.current) {
      return;
    }
    wasPlayingRef.current = isPlaying;
    if (isPlaying) {
      videoRef.current.resume();
    } else {
      videoRef.current.pause();
    }
  }, [isPlaying]);

  return (
    <Video
      ref={videoRef}
      source={source}
      paused={!isPlaying}
      volume={volume}
      repeat
      playInBackground
      playWhenInactive
      ignoreSilentSwitch="ignore"
      mixWithOthers="mix"
      disableFocus
      preventsDisplaySleepDuringVideoPlayback={false}
      progressUpdateInterval={1000}
      onProgress={onProgress}
      onError={onError}
      style={HIDDEN_STYLE}
    />
  );
}
