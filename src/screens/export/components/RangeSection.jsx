import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Banner } from '../../../components/Banner';
import { SectionHeader } from '../../../components/SectionHeader';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { CollectionField } from './CollectionField';
import { DayField } from './DayField';

const RANGE_TYPES = ['all', 'dates', 'favorites'];

export function RangeSection({ range, isEmpty, onChange }) {
  const { t } = useTranslation();
  const isCollection = range.type === 'favorites' && range.collectionId;

  return (
    <View className="mt-2 gap-2.5">
      <SectionHeader title={t('export.range.title')} />
      <SegmentedControl
        label={t('export.range.title')}
        options={RANGE_TYPES.map(value => ({
          value,
          label: t(`export.range.types.${value}`),
        }))}
        value={range.type}
        onChange={type => onChange({ ...range, type })}
      />
      {range.type === 'dates' && (
        <View className="flex-row gap-2">
          <DayField boundName="fromDay" range={range} onChange={onChange} />
          <DayField boundName="toDay" range={range} onChange={onChange} />
        </View>
      )}
      {range.type === 'favorites' && (
        <CollectionField
          collectionId={range.collectionId}
          onChange={collectionId => onChange({ ...range, collectionId })}
        />
      )}
      {isEmpty && (
        <Banner
          message={t(
            `export.range.empty.${isCollection ? 'collection' : range.type}`,
          )}
        />
      )}
    </View>
  );
}
