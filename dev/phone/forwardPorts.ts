import { execFileSync } from 'node:child_process';
import { PORTS } from '../addresses';

// Lets an Android device reach the emulators at the same address as the preview does.
for (const port of [
  PORTS.auth,
  PORTS.firestore,
  PORTS.functions,
  PORTS.preview,
]) {
  execFileSync('adb', ['reverse', `tcp:${port}`, `tcp:${port}`]);
}
