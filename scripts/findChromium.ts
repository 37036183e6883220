import which from 'which';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

/** Returns `CHROMIUM_PATH` if it is set, otherwise the path of the first of `EXECUTABLE_NAMES` found on `PATH`. */
export function findChromium(): string {
  if (process.env.CHROMIUM_PATH) {
    return process.env.CHROMIUM_PATH;
  }
  for (const executableName of EXECUTABLE_NAMES) {
    const executablePath = which.sync(executableName, { nothrow: true });
    if (executablePath) {
      return executablePath;
    }
  }
  throw new Error(
    `Expected one of ${EXECUTABLE_NAMES.join(', ')} on PATH. Install Chromium or set CHROMIUM_PATH to its executable.`,
  );
}
