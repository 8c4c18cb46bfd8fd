import { usePlatform } from '../../../context/ServicesContext';
import { useIslandTheme } from '../../../hooks/island/useIslandTheme';

/** Restores the top of the sky behind the greeting where a screen crops it. */
export function SkyScrim({ height }) {
  const { Gradient } = usePlatform().views;
  const [color] = useIslandTheme().skyColors;

  return (
    <Gradient
      colors={[color, `${color}B3`, `${color}00`]}
      locations={[0, 0.55, 1]}
      style={{ position: 'absolute', top: 0, left: 0, right: 0, height }}
    />
  );
}
