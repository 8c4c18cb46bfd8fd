import { toQrText } from '../../src/domain/letters/islandCode';
import { Action, Section } from './controls';

export function LetterSection({ device }) {
  const { push, clipboard } = device.platform;
  const islandCode = device.services?.account.getAccount()?.islandCode;

  async function fireMessage() {
    await device.loadServices();
    await push.fireMessage();
  }

  async function openNewestLetter() {
    await device.launch();
    const { letters } = await device.loadServices();
    const [newest] = (await letters.listLetters('received')).letters;
    if (newest) {
      await push.fireOpen(newest.id);
    }
  }

  return (
    <Section title="Letters">
      <Action label="Background fetch" onRun={fireMessage} />
      <Action label="Open newest letter" onRun={openNewestLetter} />
      {islandCode && <p>QR code: {toQrText(islandCode)}</p>}
      {clipboard.getText() && <p>Clipboard: {clipboard.getText()}</p>}
    </Section>
  );
}
