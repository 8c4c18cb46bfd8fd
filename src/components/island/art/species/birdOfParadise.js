import Stage0 from '../../../../../assets/art/plants/bird-of-paradise-0.svg';
import Stage1 from '../../../../../assets/art/plants/bird-of-paradise-1.svg';
import Stage2 from '../../../../../assets/art/plants/bird-of-paradise-2.svg';
import Stage3 from '../../../../../assets/art/plants/bird-of-paradise-3.svg';
import Silhouette from '../../../../../assets/art/plants/bird-of-paradise-silhouette.svg';

export const BIRD_OF_PARADISE_ART = {
  stages: [Stage0, Stage1, Stage2, Stage3],
  Silhouette,
};
