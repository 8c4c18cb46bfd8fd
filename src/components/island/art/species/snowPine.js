import Stage0 from '../../../../../assets/art/plants/snow-pine-0.svg';
import Stage1 from '../../../../../assets/art/plants/snow-pine-1.svg';
import Stage2 from '../../../../../assets/art/plants/snow-pine-2.svg';
import Stage3 from '../../../../../assets/art/plants/snow-pine-3.svg';
import Silhouette from '../../../../../assets/art/plants/snow-pine-silhouette.svg';

export const SNOW_PINE_ART = {
  stages: [Stage0, Stage1, Stage2, Stage3],
  Silhouette,
};
