import { faBoxArchive } from '@fortawesome/free-solid-svg-icons/faBoxArchive';
import { useNavigation } from '@react-navigation/native';
import { format } from 'date-fns/format';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { GrowthBar } from '../../../components/island/GrowthBar';
import { PlantPortrait } from '../../../components/island/PlantPortrait';
import { BottomSheet } from '../../../components/overlays/BottomSheet';
import { MAX_GROWTH_MIN } from '../../../constants/garden';
import { useToast } from '../../../context/FeedbackContext';
import { getMinToNextStage, isFullyGrown } from '../../../domain/island/growth';
import { useGarden, useGardenMutation } from '../../../hooks/island/useGarden';
import { formatDuration } from '../../../localization/formatDuration';

function PlantDetails({ plant, onClose }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const showToast = useToast();
  const storing = useGardenMutation('storePlant');

  function storePlant() {
    storing.mutate(plant.id, {
      onSuccess() {
        onClose();
        showToast({
          message: t('garden.storedToast', {
            plantName: t(`species.${plant.speciesId}.noun`),
          }),
        });
      },
    });
  }

  function openSpecies() {
    onClose();
    navigation.navigate('Species', { speciesId: plant.speciesId });
  }

  return (
    <>
      <Card className="gap-3 p-4">
        <View className="flex-row items-center gap-4">
          <PlantPortrait plant={plant} size={96} />
          <View className="flex-1 gap-1">
            <AppText variant="heading">
              {t(`garden.stages.${plant.stage}`)}
            </AppText>
            <AppText variant="caption" color="textMuted">
              {t('garden.plantedOn', {
                date: format(plant.plantedAt, 'd MMMM yyyy'),
              })}
            </AppText>
            <GrowthBar plant={plant} height={6} className="my-1" />
            <AppText variant="caption" color="textSecondary">
              {t('garden.growthAmount', {
                current: formatDuration(plant.growthMin),
                total: formatDuration(MAX_GROWTH_MIN),
              })}
            </AppText>
          </View>
        </View>
        <AppText color="textSecondary">
          {isFullyGrown(plant)
            ? t('garden.canStore')
            : t(`garden.nextStage.${plant.stage + 1}`, {
                duration: formatDuration(getMinToNextStage(plant)),
              })}
        </AppText>
      </Card>
      <View className="gap-1">
        {isFullyGrown(plant) && (
          <Button
            label={t('garden.store')}
            icon={faBoxArchive}
            variant="tonal"
            onPress={storePlant}
          />
        )}
        <Button
          label={t('garden.aboutSpecies')}
          variant="text"
          size="medium"
          onPress={openSpecies}
        />
      </View>
    </>
  );
}

/** A plant's species and progress. It is closed while `plantId` is null. */
export function PlantSheet({ plantId, onClose }) {
  const { t } = useTranslation();
  const { data: garden } = useGarden();
  const plant = garden?.plants.find(other => other.id === plantId);

  return (
    <BottomSheet
      isVisible={plant !== undefined}
      title={plant && t(`species.${plant.speciesId}.name`)}
      onClose={onClose}
    >
      {plant && <PlantDetails plant={plant} onClose={onClose} />}
    </BottomSheet>
  );
}
