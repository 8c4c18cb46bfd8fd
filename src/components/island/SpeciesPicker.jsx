import { useTranslation } from 'react-i18next';
import { FINAL_STAGE, SPECIES } from '../../constants/garden';
import { isProSpecies } from '../../domain/island/garden';
import { useIsPro } from '../../hooks/useIsPro';
import { ProBadge } from '../ProBadge';
import { Touchable } from '../Touchable';
import { PlantLabel } from './PlantLabel';
import { PlantSprite } from './PlantSprite';
import { TileGrid } from './TileGrid';

export function SpeciesPicker({ speciesId, onChange }) {
  const { t } = useTranslation();
  const isPro = useIsPro();

  return (
    <TileGrid
      role="radiogroup"
      aria-label={t('planting.species')}
      columnCount={4}
    >
      {SPECIES.map(species => {
        const isSelected = species.id === speciesId;
        return (
          <Touchable
            key={species.id}
            role="radio"
            aria-label={t(`species.${species.id}.name`)}
            aria-checked={isSelected}
            className={`grow items-center gap-1 rounded-input border-2 py-2 ${isSelected ? 'border-primary bg-primary-surface' : 'border-surface bg-surface'}`}
            onPress={() => onChange(species.id)}
          >
            <PlantSprite
              speciesId={species.id}
              stage={FINAL_STAGE}
              height={62}
            />
            <PlantLabel speciesId={species.id} />
            {isProSpecies(species) && !isPro && <ProBadge />}
          </Touchable>
        );
      })}
    </TileGrid>
  );
}
