import which from 'which';

/** The headless shell comes first: the full browser builds its own UI for every new context. */
const COMMAND_NAMES = ['chromium-headless-shell', 'chromium', 'chromium-browser', 'google-chrome'];

export function findChromium() {
  const paths = COMMAND_NAMES.map((name) => which.sync(name, { nothrow: true }));
  return process.env.CHROMIUM_PATH ?? paths.find(Boolean) ?? undefined;
}

export function getChromiumOptions(extraArgs: string[] = []) {
  return {
    executablePath: findChromium(),
    // On errors the Firestore client probes an outside host.
    args: [
      '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1, EXCLUDE localhost',
      '--disable-background-networking',
      ...extraArgs,
    ],
  };
}
