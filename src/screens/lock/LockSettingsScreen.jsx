import { faFingerprint } from '@fortawesome/free-solid-svg-icons/faFingerprint';
import { faKey } from '@fortawesome/free-solid-svg-icons/faKey';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import { SelectionMark } from '../../components/SelectionMark';
import { SwitchRow } from '../../components/SwitchRow';
import {
  BIOMETRICS_SETTING,
  LOCK_DELAY_SETTING,
  LOCK_DELAYS_SEC,
} from '../../constants/lock';
import { useLockMethods } from '../../hooks/lock/useLock';
import { useSetting } from '../../hooks/useSetting';

export function LockSettingsScreen({ navigation }) {
  const { t } = useTranslation();
  const biometryType = useLockMethods().data?.biometryType;
  const [usesBiometrics, setUsesBiometrics] = useSetting(BIOMETRICS_SETTING);
  const [delaySec, setDelaySec] = useSetting(LOCK_DELAY_SETTING);

  return (
    <Screen>
      <ScreenHeader title={t('lock.options')} />
      <ScreenScrollView>
        <ListGroup>
          <ListRow
            icon={faKey}
            title={t('lock.setup.header.change')}
            onPress={() =>
              navigation.navigate('PinSetup', { action: 'change' })
            }
          />
          {biometryType && (
            <SwitchRow
              icon={faFingerprint}
              title={t(`lock.unlockWith.${biometryType}`)}
              isOn={usesBiometrics}
              onChange={setUsesBiometrics}
            />
          )}
        </ListGroup>
        <ListGroup
          title={t('lock.delayTitle')}
          dividerInset={16}
          className="mt-2"
        >
          {LOCK_DELAYS_SEC.map(optionSec => (
            <ListRow
              key={optionSec}
              role="radio"
              aria-checked={optionSec === delaySec}
              title={t('lock.delay', { count: optionSec / 60 })}
              trailing={<SelectionMark isSelected={optionSec === delaySec} />}
              onPress={() => setDelaySec(optionSec)}
            />
          ))}
        </ListGroup>
        <AppText variant="caption" color="textMuted" className="px-1">
          {t('lock.explanation')}
        </AppText>
      </ScreenScrollView>
    </Screen>
  );
}
