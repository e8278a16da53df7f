// `firebase emulators:exec` takes one shell string, so runWithEmulators forwards the command and
// its arguments in the environment, where they need no quoting on any system.
import { execa } from 'execa';

const { command, cwd } = JSON.parse(process.env.FORWARDED_COMMAND);
const [file, ...args] = command;
const { exitCode } = await execa(file, args, {
  cwd,
  preferLocal: true,
  reject: false,
  stdio: 'inherit',
});
process.exitCode = exitCode ?? 1;
