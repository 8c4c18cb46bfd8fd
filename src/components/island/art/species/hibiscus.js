import Stage0 from '../../../../../assets/art/plants/hibiscus-0.svg';
import Stage1 from '../../../../../assets/art/plants/hibiscus-1.svg';
import Stage2 from '../../../../../assets/art/plants/hibiscus-2.svg';
import Stage3 from '../../../../../assets/art/plants/hibiscus-3.svg';
import Silhouette from '../../../../../assets/art/plants/hibiscus-silhouette.svg';

export const HIBISCUS_ART = {
  stages: [Stage0, Stage1, Stage2, Stage3],
  Silhouette,
};
