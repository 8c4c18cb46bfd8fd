import { faPlus } from '@fortawesome/free-solid-svg-icons/faPlus';
import { useTranslation } from 'react-i18next';
import { Icon } from '../../../components/Icon';
import { Touchable } from '../../../components/Touchable';
import { useTheme } from '../../../context/ThemeContext';
import { useBottomInset } from '../../../hooks/useBottomInset';
import { useToastClearance } from '../../../hooks/useToastClearance';

const SIZE = 56;
const MARGIN = 12;

/** The bottom padding that lets a list scroll clear of the button. */
export const useListBottomPadding = () => useBottomInset() + SIZE + 2 * MARGIN;

export function NewEntryButton({ onPress }) {
  const { t } = useTranslation();
  const { elevation } = useTheme();
  const bottom = useBottomInset() + MARGIN;
  useToastClearance(bottom + SIZE);

  return (
    <Touchable
      aria-label={t('journal.newEntry')}
      className="absolute right-5 items-center justify-center rounded-pill bg-primary"
      style={[elevation.floating, { bottom, width: SIZE, height: SIZE }]}
      onPress={() => onPress()}
    >
      <Icon icon={faPlus} size={22} color="onPrimary" />
    </Touchable>
  );
}
