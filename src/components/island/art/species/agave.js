import Stage0 from '../../../../../assets/art/plants/agave-0.svg';
import Stage1 from '../../../../../assets/art/plants/agave-1.svg';
import Stage2 from '../../../../../assets/art/plants/agave-2.svg';
import Stage3 from '../../../../../assets/art/plants/agave-3.svg';
import Silhouette from '../../../../../assets/art/plants/agave-silhouette.svg';

export const AGAVE_ART = {
  stages: [Stage0, Stage1, Stage2, Stage3],
  Silhouette,
};
