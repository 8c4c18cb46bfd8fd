import { faCalendarDay } from '@fortawesome/free-solid-svg-icons/faCalendarDay';
import { faClock } from '@fortawesome/free-solid-svg-icons/faClock';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { ListGroup } from '../../../components/ListGroup';
import { ListRow } from '../../../components/ListRow';
import { BottomSheet } from '../../../components/overlays/BottomSheet';
import { usePlatform } from '../../../context/ServicesContext';
import {
  fromPickerDate,
  toPickerDate,
} from '../../../domain/journal/entryDate';

const ICONS_BY_MODE = { date: faCalendarDay, time: faClock };

export function EntryDateSheet({ isVisible, onClose, createdAt, onChange }) {
  const { t } = useTranslation();
  const { DateTimePicker } = usePlatform().views;

  return (
    <BottomSheet
      isVisible={isVisible}
      onClose={onClose}
      title={t('editor.date.title')}
      footer={<Button label={t('common.done')} onPress={onClose} />}
    >
      <ListGroup>
        {Object.entries(ICONS_BY_MODE).map(([mode, icon]) => (
          <ListRow
            key={mode}
            icon={icon}
            title={t(`editor.date.${mode}`)}
            trailing={
              <DateTimePicker
                mode={mode}
                label={t(`editor.date.${mode}`)}
                value={toPickerDate(createdAt)}
                onChange={date => onChange(fromPickerDate(date, createdAt))}
              />
            }
          />
        ))}
      </ListGroup>
    </BottomSheet>
  );
}
