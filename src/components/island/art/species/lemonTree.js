import Stage0 from '../../../../../assets/art/plants/lemon-tree-0.svg';
import Stage1 from '../../../../../assets/art/plants/lemon-tree-1.svg';
import Stage2 from '../../../../../assets/art/plants/lemon-tree-2.svg';
import Stage3 from '../../../../../assets/art/plants/lemon-tree-3.svg';
import Silhouette from '../../../../../assets/art/plants/lemon-tree-silhouette.svg';

export const LEMON_TREE_ART = {
  stages: [Stage0, Stage1, Stage2, Stage3],
  Silhouette,
};
