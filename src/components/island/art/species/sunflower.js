import Stage0 from '../../../../../assets/art/plants/sunflower-0.svg';
import Stage1 from '../../../../../assets/art/plants/sunflower-1.svg';
import Stage2 from '../../../../../assets/art/plants/sunflower-2.svg';
import Stage3 from '../../../../../assets/art/plants/sunflower-3.svg';
import Silhouette from '../../../../../assets/art/plants/sunflower-silhouette.svg';

export const SUNFLOWER_ART = {
  stages: [Stage0, Stage1, Stage2, Stage3],
  Silhouette,
};
