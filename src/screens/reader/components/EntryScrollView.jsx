import { useRef, useState } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useEntrySwipe } from '../../../hooks/reader/useEntrySwipe';
import { useBottomInset } from '../../../hooks/useBottomInset';
import { ConflictNotice } from './ConflictNotice';
import { EntryBody } from './EntryBody';
import { EntryHeading } from './EntryHeading';
import { CollectionChips, FavoriteNote } from './FavoriteDetails';
import { PhotoHeader } from './PhotoHeader';
import { ReaderTopBar, TOP_BAR_HEIGHT } from './ReaderTopBar';
import { TideHeader } from './TideHeader';

const PHOTO_HEIGHT_RATIO = 0.4;
const TIDE_HEIGHT = 140;
const CARD_OVERLAP = 28;
const TOOLBAR_CLEARANCE = 96;

export function EntryScrollView({
  entry,
  query,
  paging,
  onPressMore,
  onEditNote,
}) {
  const { height } = useWindowDimensions();
  const { top } = useSafeAreaInsets();
  const bottomInset = useBottomInset();
  const swipe = useEntrySwipe(paging);
  const scrollRef = useRef(null);
  const hasRevealedMatchRef = useRef(false);
  const [isHeaderCovered, setIsHeaderCovered] = useState(false);
  const hasPhotos = entry.photos.length > 0;
  const headerHeight = hasPhotos
    ? Math.round(height * PHOTO_HEIGHT_RATIO)
    : top + TIDE_HEIGHT;
  const coveredOffsetY = headerHeight - CARD_OVERLAP - top - TOP_BAR_HEIGHT;

  /** Scrolls once to the first match, when it is below the first screenful. */
  function revealMatch(matchView) {
    if (!hasRevealedMatchRef.current) {
      hasRevealedMatchRef.current = true;
      matchView.measureLayout(scrollRef.current.getInnerViewRef(), (_x, y) => {
        if (y > height - bottomInset - TOOLBAR_CLEARANCE) {
          scrollRef.current?.scrollTo({ y: y - height / 3, animated: false });
        }
      });
    }
  }

  return (
    <>
      <ReaderTopBar
        title={entry.title}
        isOverPhoto={hasPhotos}
        isSolid={isHeaderCovered}
        onPressMore={onPressMore}
      />
      <ScrollView
        ref={scrollRef}
        tabIndex={0}
        contentContainerClassName="grow"
        scrollEventThrottle={32}
        onScroll={({ nativeEvent }) =>
          setIsHeaderCovered(nativeEvent.contentOffset.y > coveredOffsetY)
        }
      >
        {hasPhotos ? (
          <PhotoHeader photos={entry.photos} height={headerHeight} />
        ) : (
          <TideHeader createdAt={entry.createdAt} height={headerHeight} />
        )}
        <GestureDetector gesture={swipe.gesture} touchAction="pan-y">
          <View
            collapsable={false}
            className="grow overflow-hidden rounded-t-sheet bg-background px-5 pt-6"
            style={{
              marginTop: -CARD_OVERLAP,
              paddingBottom: bottomInset + TOOLBAR_CLEARANCE,
            }}
          >
            <Animated.View style={[{ gap: 16 }, swipe.style]}>
              <EntryHeading entry={entry} query={query} />
              <ConflictNotice entryId={entry.id} />
              <FavoriteNote entry={entry} query={query} onEdit={onEditNote} />
              <EntryBody
                html={entry.body}
                query={query}
                onMatchLayout={revealMatch}
              />
              <CollectionChips entry={entry} />
            </Animated.View>
          </View>
        </GestureDetector>
      </ScrollView>
    </>
  );
}
