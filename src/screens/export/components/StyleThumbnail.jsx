import { faLeaf } from '@fortawesome/free-solid-svg-icons/faLeaf';
import range from 'lodash/range';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { PhotoImage } from '../../../components/journal/PhotoImage';
import { PDF_PAGE, PDF_PALETTES } from '../../../constants/export';

function Title({ text, color, className }) {
  return (
    <AppText
      weight="bold"
      numberOfLines={2}
      allowFontScaling={false}
      className={className}
      style={{ color, fontSize: 8, lineHeight: 10 }}
    >
      {text}
    </AppText>
  );
}

function TextLines({ lineCount, color }) {
  return (
    <View className="gap-1">
      {range(1, lineCount + 1).map(lineNumber => (
        <View
          key={lineNumber}
          className={`h-0.5 rounded-pill ${lineNumber === lineCount ? 'w-3/5' : ''}`}
          style={{ backgroundColor: color }}
        />
      ))}
    </View>
  );
}

function Photo({ photo, color }) {
  return photo ? (
    <PhotoImage photo={photo} className="flex-1 rounded" />
  ) : (
    <View className="flex-1 rounded" style={{ backgroundColor: color }} />
  );
}

function ClassicPage({ title, photos, palette }) {
  return (
    <>
      <Title text={title} color={palette.ink} className="mt-1 text-center" />
      <View
        className="h-px w-5 self-center"
        style={{ backgroundColor: palette.accent }}
      />
      <TextLines lineCount={5} color={palette.rule} />
      <Photo photo={photos[0]} color={palette.rule} />
    </>
  );
}

function SeasidePage({ title, photos, palette }) {
  return (
    <>
      <Photo photo={photos[0]} color={palette.rule} />
      <Title text={title} color={palette.accent} />
      <TextLines lineCount={6} color={palette.rule} />
    </>
  );
}

function BotanicalPage({ title, photos, palette }) {
  return (
    <>
      <View className="mt-1 flex-row items-center gap-1">
        <Title text={title} color={palette.accent} className="flex-1" />
        <Icon icon={faLeaf} size={16} color={palette.accent} />
      </View>
      <TextLines lineCount={6} color={palette.rule} />
      <View className="max-h-12 flex-1 flex-row gap-1">
        <Photo photo={photos[0]} color={palette.rule} />
        <Photo photo={photos[1]} color={palette.rule} />
      </View>
    </>
  );
}

const PAGES = {
  classic: ClassicPage,
  seaside: SeasidePage,
  botanical: BotanicalPage,
};

/** A decorative miniature of one page in a PDF style. */
export function StyleThumbnail({ styleId, title, photos }) {
  const Page = PAGES[styleId];
  const palette = PDF_PALETTES[styleId];

  return (
    <View
      aria-hidden
      className="gap-1.5 overflow-hidden rounded-tile border border-border p-2.5"
      style={{
        aspectRatio: PDF_PAGE.width / PDF_PAGE.height,
        backgroundColor: palette.paper,
      }}
    >
      <Page title={title} photos={photos} palette={palette} />
    </View>
  );
}
