import { faPlus } from '@fortawesome/free-solid-svg-icons/faPlus';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { describePlant } from '../../../components/island/describePlant';
import { GrowthBar } from '../../../components/island/GrowthBar';
import { PlantLabel } from '../../../components/island/PlantLabel';
import { PlantSprite } from '../../../components/island/PlantSprite';
import { Touchable } from '../../../components/Touchable';

/** One of the twelve slots. An empty one offers planting unless `isArranging`. */
export function SlotTile({
  slot,
  plant,
  isArranging = false,
  ...touchableProps
}) {
  const { t } = useTranslation();
  const number = slot + 1;

  if (!plant) {
    return (
      <Touchable
        aria-label={t('garden.emptySlot', { number })}
        className="min-h-[110px] grow items-center justify-center gap-1.5 rounded-card border-[1.5px] border-dashed border-text-muted/35"
        {...touchableProps}
      >
        {!isArranging && (
          <>
            <Icon icon={faPlus} size={16} color="primary" />
            <AppText variant="caption" color="textMuted">
              {t('garden.plant')}
            </AppText>
          </>
        )}
      </Touchable>
    );
  }
  return (
    <Card
      aria-label={t('garden.filledSlot', {
        number,
        plant: describePlant(t, plant),
      })}
      className="min-h-[110px] grow items-center pb-2 pt-1.5"
      {...touchableProps}
    >
      <PlantSprite
        speciesId={plant.speciesId}
        stage={plant.stage}
        height={58}
      />
      <PlantLabel speciesId={plant.speciesId} stage={plant.stage} />
      <View aria-hidden className="mt-1 w-3/5">
        <GrowthBar plant={plant} />
      </View>
    </Card>
  );
}
