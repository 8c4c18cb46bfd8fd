import Background from '../../../../../assets/art/island/lagoon/background.svg';
import Clouds from '../../../../../assets/art/island/lagoon/clouds.svg';
import Foam from '../../../../../assets/art/island/lagoon/foam.svg';
import Land from '../../../../../assets/art/island/lagoon/land.svg';
import Waves from '../../../../../assets/art/island/lagoon/waves.svg';

export const LAGOON_ART = { Background, Clouds, Foam, Land, Waves };
