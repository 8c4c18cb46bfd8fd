import { useMemo, useRef, useState } from 'react';
import { EnrichedTextInput } from 'react-native-enriched-html';
import { FONTS } from '../../../constants/theme';
import tokens from '../../../constants/tokens.json';
import { useTheme } from '../../../context/ThemeContext';

const { reading } = tokens.typography;
const NO_MENTION_INDICATORS = [];

/** iOS decodes numeric entities, but shows `&nbsp;` as literal text. */
const toInputHtml = html =>
  `<html>${html.replaceAll('&nbsp;', '&#160;')}</html>`;

function createHtmlStyle(colors) {
  return {
    h2: { fontSize: 20, bold: true },
    blockquote: {
      borderColor: colors.primary,
      borderWidth: 3,
      gapWidth: 14,
      color: colors.textSecondary,
    },
    ul: {
      bulletColor: colors.primary,
      bulletSize: 6,
      marginLeft: 4,
      gapWidth: 12,
    },
    ol: { markerColor: colors.primary, marginLeft: 4, gapWidth: 8 },
  };
}

/**
 * An uncontrolled rich text field: later values of `initialHtml` are ignored,
 * so nothing replaces what is being typed.
 *
 * It reports HTML on each edit instead of answering `getHTML()` at save time,
 * because Android runs no view commands once the app has left the foreground.
 */
export function RichTextInput({
  ref,
  label,
  initialHtml,
  minHeight,
  onChangeHtml,
  onChangeFormats,
  onFocus,
  ...inputProps
}) {
  const { colors } = useTheme();
  const htmlStyle = useMemo(() => createHtmlStyle(colors), [colors]);
  const [defaultValue] = useState(
    initialHtml ? toInputHtml(initialHtml) : undefined,
  );
  // The input also emits while it loads `defaultValue`, which is not an edit.
  const hasBeenFocusedRef = useRef(false);

  return (
    <EnrichedTextInput
      ref={ref}
      aria-label={label}
      defaultValue={defaultValue}
      scrollEnabled={false}
      linkRegex={null}
      mentionIndicators={NO_MENTION_INDICATORS}
      htmlStyle={htmlStyle}
      placeholderTextColor={colors.textMuted}
      cursorColor={colors.primary}
      style={{
        minHeight,
        color: colors.text,
        fontFamily: FONTS.regular,
        fontSize: reading.size,
        lineHeight: reading.lineHeight,
      }}
      onFocus={() => {
        hasBeenFocusedRef.current = true;
        onFocus();
      }}
      onChangeHtml={({ nativeEvent }) => {
        if (hasBeenFocusedRef.current) {
          onChangeHtml(nativeEvent.value);
        }
      }}
      onChangeState={({ nativeEvent }) => onChangeFormats(nativeEvent)}
      {...inputProps}
    />
  );
}
