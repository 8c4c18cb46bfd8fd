import Background from '../../../../../assets/art/island/sunset/background.svg';
import Clouds from '../../../../../assets/art/island/sunset/clouds.svg';
import Foam from '../../../../../assets/art/island/sunset/foam.svg';
import Land from '../../../../../assets/art/island/sunset/land.svg';
import Waves from '../../../../../assets/art/island/sunset/waves.svg';

export const SUNSET_ART = { Background, Clouds, Foam, Land, Waves };
