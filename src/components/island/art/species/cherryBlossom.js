import Stage0 from '../../../../../assets/art/plants/cherry-blossom-0.svg';
import Stage1 from '../../../../../assets/art/plants/cherry-blossom-1.svg';
import Stage2 from '../../../../../assets/art/plants/cherry-blossom-2.svg';
import Stage3 from '../../../../../assets/art/plants/cherry-blossom-3.svg';
import Silhouette from '../../../../../assets/art/plants/cherry-blossom-silhouette.svg';

export const CHERRY_BLOSSOM_ART = {
  stages: [Stage0, Stage1, Stage2, Stage3],
  Silhouette,
};
