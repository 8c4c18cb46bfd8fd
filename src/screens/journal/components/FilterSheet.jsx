import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { BottomSheet } from '../../../components/overlays/BottomSheet';

/** The frame of a filter's options. A choice applies at once. */
export function FilterSheet({ resultCount, canClear, onClear, ...sheetProps }) {
  const { t } = useTranslation();

  return (
    <BottomSheet
      headerAction={
        canClear ? (
          <Button
            label={t('common.clear')}
            variant="text"
            size="inline"
            onPress={onClear}
          />
        ) : undefined
      }
      footer={
        <Button
          label={t('filters.show', { count: resultCount })}
          variant={resultCount === 0 ? 'tonal' : 'primary'}
          onPress={sheetProps.onClose}
        />
      }
      {...sheetProps}
    />
  );
}
