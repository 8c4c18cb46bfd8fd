import { Text } from 'react-native';
import { splitByHighlights } from '../../domain/journal/highlights';
import { AppText } from '../AppText';

/** `ranges` are the `[start, end]` offsets of the search matches in `text`. */
export function HighlightedText({ text, ranges = [], ...textProps }) {
  return (
    <AppText {...textProps}>
      {splitByHighlights(text, ranges).map((segment, index) =>
        segment.isHighlighted ? (
          <Text
            key={index}
            testID="highlight"
            className="rounded bg-highlight text-text"
          >
            {segment.text}
          </Text>
        ) : (
          segment.text
        ),
      )}
    </AppText>
  );
}
