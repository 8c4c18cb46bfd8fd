import { faChevronRight } from '@fortawesome/free-solid-svg-icons/faChevronRight';
import { View } from 'react-native';
import { useHasLargeText } from '../hooks/useHasLargeText';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { IconTile } from './IconTile';
import { Touchable } from './Touchable';

/**
 * A row for a ListGroup. With `onPress` it is a button and ends in a chevron,
 * unless `trailing` supplies another element or null.
 */
export function ListRow({
  title,
  subtitle,
  value,
  icon,
  tone = 'primary',
  leading,
  badge,
  trailing,
  ...containerProps
}) {
  const hasLargeText = useHasLargeText();
  const Container = containerProps.onPress ? Touchable : View;
  const hasChevron = Boolean(containerProps.onPress) && trailing === undefined;

  return (
    <Container
      className="min-h-[52px] flex-row items-center gap-3 px-4 py-2"
      {...containerProps}
    >
      {icon ? <IconTile icon={icon} tone={tone} /> : leading}
      <View className="flex-1">
        <View className="flex-row items-center gap-2">
          <AppText
            weight="medium"
            color={tone === 'danger' ? 'danger' : 'text'}
            className="shrink"
          >
            {title}
          </AppText>
          {badge}
        </View>
        {subtitle ? (
          <AppText variant="caption" weight="regular" color="textMuted">
            {subtitle}
          </AppText>
        ) : null}
        {value !== undefined && hasLargeText && (
          <AppText color="textMuted">{value}</AppText>
        )}
      </View>
      {value !== undefined && !hasLargeText && (
        <AppText color="textMuted" numberOfLines={1} className="max-w-[45%]">
          {value}
        </AppText>
      )}
      {hasChevron ? (
        <Icon icon={faChevronRight} size={13} color="textMuted" />
      ) : (
        trailing
      )}
    </Container>
  );
}
