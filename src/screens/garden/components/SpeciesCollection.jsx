import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Card } from '../../../components/Card';
import { PlantSprite } from '../../../components/island/PlantSprite';
import { TileGrid } from '../../../components/island/TileGrid';
import { SectionHeader } from '../../../components/SectionHeader';
import { Touchable } from '../../../components/Touchable';
import { FINAL_STAGE, SPECIES } from '../../../constants/garden';

export function SpeciesCollection({ collectedSpeciesIds }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <>
      <SectionHeader
        title={t('garden.collection')}
        detail={t('garden.collectedCount', {
          count: collectedSpeciesIds.length,
          total: SPECIES.length,
        })}
        className="mt-1"
      />
      <Card className="mb-4 p-2">
        <TileGrid columnCount={6} gap={0}>
          {SPECIES.map(({ id }) => {
            const isCollected = collectedSpeciesIds.includes(id);
            return (
              <Touchable
                key={id}
                aria-label={t(
                  isCollected
                    ? 'garden.collectedLabel'
                    : 'garden.uncollectedLabel',
                  {
                    name: t(`species.${id}.name`),
                  },
                )}
                className="items-center py-1"
                onPress={() =>
                  navigation.navigate('Species', { speciesId: id })
                }
              >
                <PlantSprite
                  speciesId={id}
                  stage={FINAL_STAGE}
                  height={52}
                  isSilhouette={!isCollected}
                />
              </Touchable>
            );
          })}
        </TileGrid>
      </Card>
    </>
  );
}
