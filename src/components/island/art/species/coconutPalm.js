import Stage0 from '../../../../../assets/art/plants/coconut-palm-0.svg';
import Stage1 from '../../../../../assets/art/plants/coconut-palm-1.svg';
import Stage2 from '../../../../../assets/art/plants/coconut-palm-2.svg';
import Stage3 from '../../../../../assets/art/plants/coconut-palm-3.svg';
import Silhouette from '../../../../../assets/art/plants/coconut-palm-silhouette.svg';

export const COCONUT_PALM_ART = {
  stages: [Stage0, Stage1, Stage2, Stage3],
  Silhouette,
};
