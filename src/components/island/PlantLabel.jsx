import { useTranslation } from 'react-i18next';
import { useIsNarrowScreen } from '../../hooks/useIsNarrowScreen';
import { AppText } from '../AppText';

const COMPACT_TEXT = { fontSize: 11, lineHeight: 14, letterSpacing: -0.2 };

/**
 * A species' short name, with its `stage` if given, sized for a tile a quarter
 * of the screen wide.
 */
export function PlantLabel({ speciesId, stage }) {
  const { t } = useTranslation();
  const isNarrow = useIsNarrowScreen();
  const textProps = {
    variant: 'caption',
    numberOfLines: 1,
    maxFontSizeMultiplier: 1.2,
  };

  return (
    <>
      <AppText {...textProps} style={isNarrow ? COMPACT_TEXT : undefined}>
        {t([`species.${speciesId}.shortName`, `species.${speciesId}.name`])}
      </AppText>
      {stage !== undefined && (
        <AppText
          {...textProps}
          weight="regular"
          color="textMuted"
          style={COMPACT_TEXT}
        >
          {t(`garden.stages.${stage}`)}
        </AppText>
      )}
    </>
  );
}
