import Stage0 from '../../../../../assets/art/plants/red-maple-0.svg';
import Stage1 from '../../../../../assets/art/plants/red-maple-1.svg';
import Stage2 from '../../../../../assets/art/plants/red-maple-2.svg';
import Stage3 from '../../../../../assets/art/plants/red-maple-3.svg';
import Silhouette from '../../../../../assets/art/plants/red-maple-silhouette.svg';

export const RED_MAPLE_ART = {
  stages: [Stage0, Stage1, Stage2, Stage3],
  Silhouette,
};
