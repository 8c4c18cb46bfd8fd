import { faBookOpen } from '@fortawesome/free-solid-svg-icons/faBookOpen';
import { faFileLines } from '@fortawesome/free-solid-svg-icons/faFileLines';
import { faFileZipper } from '@fortawesome/free-solid-svg-icons/faFileZipper';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconTile } from '../../../components/IconTile';
import { ListGroup } from '../../../components/ListGroup';
import { ListRow } from '../../../components/ListRow';
import { ProBadge } from '../../../components/ProBadge';
import { SectionHeader } from '../../../components/SectionHeader';
import { SelectionMark } from '../../../components/SelectionMark';
import { useIsPro } from '../../../hooks/useIsPro';

const FORMATS = [
  { id: 'markdown', icon: faFileZipper },
  { id: 'text', icon: faFileLines },
  { id: 'pdf', icon: faBookOpen, requiresPro: true },
];

export function FormatSection({ format, onChange }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isPro = useIsPro();

  function selectFormat({ id, requiresPro }) {
    // A Pro format takes effect on returning from a purchase.
    onChange(id);
    if (requiresPro && !isPro) {
      navigation.navigate('Paywall');
    }
  }

  return (
    <View className="mt-3 gap-2.5">
      <SectionHeader title={t('export.format.title')} />
      <View role="radiogroup" aria-label={t('export.format.title')}>
        <ListGroup dividerInset={68}>
          {FORMATS.map(option => (
            <ListRow
              key={option.id}
              role="radio"
              aria-checked={option.id === format}
              title={t(`export.format.${option.id}.name`)}
              subtitle={t(`export.format.${option.id}.description`)}
              leading={
                <View className="py-0.5">
                  <IconTile icon={option.icon} size={40} />
                </View>
              }
              badge={option.requiresPro && <ProBadge />}
              trailing={<SelectionMark isSelected={option.id === format} />}
              onPress={() => selectFormat(option)}
            />
          ))}
        </ListGroup>
      </View>
    </View>
  );
}
