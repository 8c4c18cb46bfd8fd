import { Platform } from 'react-native';
import { FONTS } from '../../../constants/theme';
import tokens from '../../../constants/tokens.json';

const { reading, label } = tokens.typography;
const BLOCK_GAP = 12;
const EMPHASIS_BY_TAG = {
  b: 'bold',
  h2: 'bold',
  i: 'italic',
  blockquote: 'italic',
};

const ITALIC_FONTS = [FONTS.italic, FONTS.boldItalic];

// On Android a weight or slant on top of a face selects the system font. iOS
// substitutes the upright face unless `fontStyle` is italic too.
const getFaceStyle = fontFamily => ({
  fontFamily,
  fontWeight: 'normal',
  fontStyle:
    Platform.OS === 'ios' && ITALIC_FONTS.includes(fontFamily)
      ? 'italic'
      : 'normal',
});

const getBlockMargins = (marginTop, marginBottom) => ({
  marginTop,
  marginBottom,
  marginLeft: 0,
  marginRight: 0,
});

/** Classes stand in for descendant selectors, which the renderer lacks. */
function assignClass(element) {
  const emphases = new Set();
  for (let node = element; node; node = node.parent) {
    emphases.add(EMPHASIS_BY_TAG[node.name]);
  }
  if (emphases.has('bold') && emphases.has('italic')) {
    element.attribs.class = 'boldItalic';
  } else if (element.name === 'p' && element.parent.name === 'blockquote') {
    element.attribs.class = 'quoteLine';
  }
}

/** RenderHTML's styling props for the tags of a stored body. */
export function createBodyStyleProps(colors) {
  const listStyle = { ...getBlockMargins(0, BLOCK_GAP), paddingLeft: 18 };
  const listProps = {
    markerBoxStyle: { paddingRight: 6 },
    markerTextStyle: { color: colors.primary },
  };

  return {
    systemFonts: Object.values(FONTS),
    baseStyle: {
      color: colors.text,
      fontFamily: FONTS.regular,
      fontSize: reading.size,
      lineHeight: reading.lineHeight,
    },
    tagsStyles: {
      p: getBlockMargins(0, BLOCK_GAP),
      b: getFaceStyle(FONTS.bold),
      i: getFaceStyle(FONTS.italic),
      h2: {
        ...getFaceStyle(FONTS.bold),
        ...getBlockMargins(6, 4),
        fontSize: 20,
      },
      h3: {
        ...getFaceStyle(FONTS.semibold),
        ...getBlockMargins(8, 4),
        color: colors.primary,
        fontSize: label.size,
        lineHeight: label.lineHeight,
      },
      blockquote: {
        ...getFaceStyle(FONTS.italic),
        ...getBlockMargins(2, BLOCK_GAP + 4),
        color: colors.textSecondary,
        borderLeftColor: colors.primary,
        borderLeftWidth: 3,
        paddingLeft: 14,
      },
      ul: listStyle,
      ol: listStyle,
      mark: { backgroundColor: colors.highlight, color: colors.text },
    },
    classesStyles: {
      boldItalic: getFaceStyle(FONTS.boldItalic),
      quoteLine: getBlockMargins(0, 0),
    },
    domVisitors: { onElement: assignClass },
    renderersProps: { ul: listProps, ol: listProps },
  };
}
