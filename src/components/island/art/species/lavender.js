import Stage0 from '../../../../../assets/art/plants/lavender-0.svg';
import Stage1 from '../../../../../assets/art/plants/lavender-1.svg';
import Stage2 from '../../../../../assets/art/plants/lavender-2.svg';
import Stage3 from '../../../../../assets/art/plants/lavender-3.svg';
import Silhouette from '../../../../../assets/art/plants/lavender-silhouette.svg';

export const LAVENDER_ART = {
  stages: [Stage0, Stage1, Stage2, Stage3],
  Silhouette,
};
