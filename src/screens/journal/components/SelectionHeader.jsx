import { faXmark } from '@fortawesome/free-solid-svg-icons/faXmark';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { IconButton } from '../../../components/IconButton';
import { ScreenHeader } from '../../../components/ScreenHeader';

export function SelectionHeader({ selection, resultCount }) {
  const { t } = useTranslation();
  const selectedCount = selection.selectedIds.size;
  const isAllSelected = selectedCount > 0 && selectedCount >= resultCount;

  return (
    <ScreenHeader
      title={t('selection.count', { count: selectedCount })}
      leading={
        <IconButton
          icon={faXmark}
          label={t('selection.cancel')}
          onPress={selection.stopSelecting}
        />
      }
    >
      <Button
        label={t(
          isAllSelected ? 'selection.selectNone' : 'selection.selectAll',
        )}
        variant="text"
        size="inline"
        className="mr-3 shrink"
        onPress={isAllSelected ? selection.selectNone : selection.selectAll}
      />
    </ScreenHeader>
  );
}
