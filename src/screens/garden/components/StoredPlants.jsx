import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { PlantLabel } from '../../../components/island/PlantLabel';
import { PlantSprite } from '../../../components/island/PlantSprite';
import { TileGrid } from '../../../components/island/TileGrid';
import { SectionHeader } from '../../../components/SectionHeader';
import { useToast } from '../../../context/FeedbackContext';
import { groupStoredPlants } from '../../../domain/island/garden';
import { useGardenMutation } from '../../../hooks/island/useGarden';
import { COLUMN_COUNT } from './slotGrid';

export function StoredPlants({ plants }) {
  const { t } = useTranslation();
  const showToast = useToast();
  const restoring = useGardenMutation('restorePlant');
  const groups = groupStoredPlants(plants);

  if (groups.length === 0) {
    return null;
  }
  return (
    <>
      <SectionHeader
        title={t('garden.stored')}
        detail={t('garden.storedHint')}
        className="mt-1"
      />
      <TileGrid columnCount={COLUMN_COUNT}>
        {groups.map(({ plant, count }) => {
          const plantName = t(`species.${plant.speciesId}.noun`);
          const onSuccess = () =>
            showToast({ message: t('garden.putBackToast', { plantName }) });
          return (
            <Card
              key={plant.id}
              aria-label={t('garden.putBack', { plantName })}
              disabled={restoring.isPending}
              className="items-center py-2"
              onPress={() => restoring.mutate(plant.id, { onSuccess })}
            >
              <PlantSprite
                speciesId={plant.speciesId}
                stage={plant.stage}
                height={58}
              />
              <PlantLabel speciesId={plant.speciesId} />
              {count > 1 && (
                <AppText
                  variant="caption"
                  weight="bold"
                  color="primary"
                  className="absolute right-2 top-1.5"
                >
                  {t('garden.storedCount', { count })}
                </AppText>
              )}
            </Card>
          );
        })}
      </TileGrid>
    </>
  );
}
