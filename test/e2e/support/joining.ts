import type {Phone} from './phone.ts';

/** Holds `text` in front of the preview's camera for `frameCount` frames. */
export async function scanQrCode(phone: Phone, text: string, frameCount = 1): Promise<void> {
  await phone.getByTestId('camera').waitFor();
  await phone.evaluate(
    ({detail, length}) =>
      Array.from({length}).forEach(() =>
        window.dispatchEvent(new CustomEvent('preview:scan', {detail})),
      ),
    {detail: text, length: frameCount},
  );
}

/** Restarts the app with the options that dev/invitations.tsx reads. */
export async function restartApp(
  phone: Phone,
  options: {link: string} | {camera: 'denied'},
): Promise<void> {
  await phone.goto(new URL(`?${new URLSearchParams(options)}`, phone.url()).href);
}

/** Starts on Home. */
export async function joinByCode(
  phone: Phone,
  joinCode: string,
  role: 'Watcher' | 'Scorer',
): Promise<void> {
  await phone.pressButtons('Join ring');
  await phone.chooseOption(role);
  await phone.getByLabel('Join code').fill(joinCode);
  await phone.pressButtons('Join');
}

/** Starts on Create ring, and fills the fields that have no default. */
export async function fillRingForm(
  phone: Phone,
  {tournamentName = 'Spring Regional', label = '14'} = {},
): Promise<void> {
  await phone.getByLabel('Tournament name').fill(tournamentName);
  await phone.getByLabel('Ring number or name').fill(label);
  await phone.pressButtons(/^Age group/);
  await phone.chooseOption('11–12');
  await phone.pressButtons(/^Rank/);
  await phone.chooseOption('1st Degree');
}
