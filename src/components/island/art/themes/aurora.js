import Background from '../../../../../assets/art/island/aurora/background.svg';
import Clouds from '../../../../../assets/art/island/aurora/clouds.svg';
import Foam from '../../../../../assets/art/island/aurora/foam.svg';
import Land from '../../../../../assets/art/island/aurora/land.svg';
import Waves from '../../../../../assets/art/island/aurora/waves.svg';

export const AURORA_ART = { Background, Clouds, Foam, Land, Waves };
