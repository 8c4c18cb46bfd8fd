import { faBookOpen } from '@fortawesome/free-solid-svg-icons/faBookOpen';
import { faCheck } from '@fortawesome/free-solid-svg-icons/faCheck';
import { faCodeMerge } from '@fortawesome/free-solid-svg-icons/faCodeMerge';
import { faPen } from '@fortawesome/free-solid-svg-icons/faPen';
import { faTrashCan } from '@fortawesome/free-solid-svg-icons/faTrashCan';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { ListGroup } from '../../../components/ListGroup';
import { ListRow } from '../../../components/ListRow';
import { Touchable } from '../../../components/Touchable';
import { TAG_COLORS } from '../../../constants/journal';

function ColorPicker({ value, onChange }) {
  const { t } = useTranslation();

  return (
    <Card
      role="radiogroup"
      aria-label={t('tagManager.color')}
      className="flex-row flex-wrap p-2"
    >
      {TAG_COLORS.map((color, index) => (
        <Touchable
          key={color}
          role="radio"
          aria-checked={color === value}
          aria-label={t(`tagManager.colors.${index}`)}
          className="h-12 w-1/4 items-center justify-center"
          onPress={() => onChange(color)}
        >
          <View
            className="h-9 w-9 items-center justify-center rounded-pill"
            style={{ backgroundColor: color }}
          >
            {color === value && <Icon icon={faCheck} size={16} color="white" />}
          </View>
        </Touchable>
      ))}
    </Card>
  );
}

export function TagOptions({
  tag,
  canMerge,
  onColorChange,
  onRename,
  onMerge,
  onDelete,
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const showEntries = () =>
    navigation.popTo('Tabs', { screen: 'Journal', params: { tagId: tag.id } });

  return (
    <>
      <ColorPicker value={tag.color} onChange={onColorChange} />
      <ListGroup>
        {tag.entryCount > 0 && (
          <ListRow
            icon={faBookOpen}
            title={t('filters.show', { count: tag.entryCount })}
            onPress={showEntries}
          />
        )}
        <ListRow
          icon={faPen}
          title={t('tagManager.rename')}
          onPress={onRename}
        />
        {canMerge && (
          <ListRow
            icon={faCodeMerge}
            title={t('tagManager.merge')}
            onPress={onMerge}
          />
        )}
        <ListRow
          icon={faTrashCan}
          tone="danger"
          title={t('tagManager.delete')}
          subtitle={t('tagManager.deleteDetail')}
          trailing={null}
          onPress={onDelete}
        />
      </ListGroup>
    </>
  );
}
