import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { SectionHeader } from '../../../components/SectionHeader';
import { Touchable } from '../../../components/Touchable';
import { PDF_STYLE_IDS } from '../../../constants/export';
import { getRangeFilter } from '../../../domain/export/range';
import { useJournalQuery } from '../../../hooks/journal/useJournalQuery';
import { StyleThumbnail } from './StyleThumbnail';

/** The thumbnails show a title and photos from the chosen range. */
export function StyleSection({ range, styleId, onChange }) {
  const { t } = useTranslation();
  const { data } = useJournalQuery('listPhotos', getRangeFilter(range));
  const photos = data?.photos.filter(photo => photo.state === 'ready') ?? [];
  const title = photos[0]?.entryTitle || t('export.file.journalTitle');

  return (
    <View className="mt-3 gap-2">
      <SectionHeader title={t('export.style.title')} />
      <View
        role="radiogroup"
        aria-label={t('export.style.title')}
        className="-mx-1 flex-row gap-1"
      >
        {PDF_STYLE_IDS.map(id => {
          const isSelected = id === styleId;
          const name = t(`export.style.names.${id}`);
          return (
            <Touchable
              key={id}
              role="radio"
              aria-label={name}
              aria-checked={isSelected}
              className="flex-1 gap-1"
              onPress={() => onChange(id)}
            >
              <View
                className={`rounded-[14px] border-2 p-0.5 ${isSelected ? 'border-primary' : 'border-transparent'}`}
              >
                <StyleThumbnail styleId={id} title={title} photos={photos} />
              </View>
              <AppText
                variant="label"
                maxFontSizeMultiplier={1.3}
                color={isSelected ? 'primary' : 'textSecondary'}
                className="text-center"
              >
                {name}
              </AppText>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}
