import { AppText } from '../../../components/AppText';
import { formatClock } from '../../../localization/formatDuration';

// Widths relative to the font size, with some room to spare.
const CLOCK_WIDTH_EM = 2.9;
const CLOCK_WITH_HOURS_WIDTH_EM = 3.9;
const MAX_FONT_SIZE = 64;

/** Large digits that fit in `maxWidth`, whatever the phone's text size. */
export function ClockText({
  clockSec,
  maxWidth = Infinity,
  color,
  ...textProps
}) {
  const widthEm = clockSec >= 3600 ? CLOCK_WITH_HOURS_WIDTH_EM : CLOCK_WIDTH_EM;
  const fontSize = Math.min(MAX_FONT_SIZE, Math.floor(maxWidth / widthEm));

  return (
    <AppText
      variant="timer"
      allowFontScaling={false}
      style={[
        { fontSize, lineHeight: fontSize + 8, fontVariant: ['tabular-nums'] },
        color && { color },
      ]}
      {...textProps}
    >
      {formatClock(clockSec)}
    </AppText>
  );
}
