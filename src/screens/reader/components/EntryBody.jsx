import { RenderHTML, TNodeChildrenRenderer } from '@native-html/render';
import { createContext, useContext, useMemo, useRef } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useTheme } from '../../../context/ThemeContext';
import { highlightBody } from '../../../domain/journal/highlights';
import { removeUnansweredPrompts } from '../../../domain/journal/sections';
import { createBodyStyleProps } from './bodyStyles';

const MatchLayoutContext = createContext(null);

const hasMatch = tnode =>
  tnode.tagName === 'mark' || tnode.children.some(hasMatch);

/** Renders the top-level blocks, and reports the first that holds a match. */
function BodyRenderer({ tnode }) {
  const onMatchLayout = useContext(MatchLayoutContext);
  const matchRef = useRef(null);
  const matchIndex = tnode.children.findIndex(hasMatch);

  const renderChild = ({ childElement, index, key }) =>
    index === matchIndex ? (
      <View
        key={key}
        ref={matchRef}
        onLayout={() => onMatchLayout(matchRef.current)}
      >
        {childElement}
      </View>
    ) : (
      childElement
    );

  return (
    <View>
      <TNodeChildrenRenderer tnode={tnode} renderChild={renderChild} />
    </View>
  );
}

const RENDERERS = { body: BodyRenderer };
const TEXT_PROPS = { selectable: true };

/** `onMatchLayout(view)` receives the block with the first match of `query`. */
export function EntryBody({ html, query = '', onMatchLayout }) {
  const { colors } = useTheme();
  const { width } = useWindowDimensions();
  const styleProps = useMemo(() => createBodyStyleProps(colors), [colors]);
  const source = useMemo(
    () => ({ html: highlightBody(removeUnansweredPrompts(html), query) }),
    [html, query],
  );

  return source.html ? (
    <MatchLayoutContext value={onMatchLayout}>
      <RenderHTML
        source={source}
        contentWidth={width}
        renderers={RENDERERS}
        defaultTextProps={TEXT_PROPS}
        enableExperimentalBRCollapsing
        {...styleProps}
      />
    </MatchLayoutContext>
  ) : null;
}
