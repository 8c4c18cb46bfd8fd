import Stage0 from '../../../../../assets/art/plants/moonflower-0.svg';
import Stage1 from '../../../../../assets/art/plants/moonflower-1.svg';
import Stage2 from '../../../../../assets/art/plants/moonflower-2.svg';
import Stage3 from '../../../../../assets/art/plants/moonflower-3.svg';
import Silhouette from '../../../../../assets/art/plants/moonflower-silhouette.svg';

export const MOONFLOWER_ART = {
  stages: [Stage0, Stage1, Stage2, Stage3],
  Silhouette,
};
