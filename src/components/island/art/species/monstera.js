import Stage0 from '../../../../../assets/art/plants/monstera-0.svg';
import Stage1 from '../../../../../assets/art/plants/monstera-1.svg';
import Stage2 from '../../../../../assets/art/plants/monstera-2.svg';
import Stage3 from '../../../../../assets/art/plants/monstera-3.svg';
import Silhouette from '../../../../../assets/art/plants/monstera-silhouette.svg';

export const MONSTERA_ART = {
  stages: [Stage0, Stage1, Stage2, Stage3],
  Silhouette,
};
