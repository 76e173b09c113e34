import { fork, type ChildProcess } from 'node:child_process';
import { constants, getPriority, setPriority } from 'node:os';
import { PACKAGE_ROOT } from './paths';

/** Starts `<name>.process.ts`, which stands beside the module at `besideUrl`, at a priority that yields to orders. */
export function forkProcess(besideUrl: string, name: string): ChildProcess {
  const isSource = besideUrl.endsWith('.ts');
  const child = fork(new URL(`./${name}.process.${isSource ? 'ts' : 'js'}`, besideUrl), {
    cwd: PACKAGE_ROOT,
    execArgv: isSource ? ['--import', 'tsx'] : [],
    serialization: 'advanced',
    stdio: ['ignore', 'ignore', 'inherit', 'ipc'],
  });
  if (child.pid) setPriority(child.pid, Math.max(getPriority(), constants.priority.PRIORITY_BELOW_NORMAL));
  return child;
}
